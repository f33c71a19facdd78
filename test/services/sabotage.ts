import { createImitationCore } from '../standIns/core/imitation';
import { createPhone, type PhoneState } from '../standIns/phone';
import { launch, type Session } from './rig';

type Interceptor = (call: string, proceed: () => unknown) => unknown;

export const HOST_CALLS = 'read write remove listMonitors startMonitor stopMonitors readShields writeShields'.split(
    ' ',
);

export const intercept = <T extends object>(port: T, calls: string[], interceptor: Interceptor): T => ({
    ...port,
    ...Object.fromEntries(
        calls.map(call => [call, (...args: unknown[]) => interceptor(call, () => Reflect.get(port, call)(...args))]),
    ),
});

export const copyOf = (state: PhoneState): PhoneState => JSON.parse(JSON.stringify(state));

/** Whether a call fails, given how many calls have been made since the trouble began. */
export const TROUBLES = {
    'the process dies': () => true,
    'one call fails': (since: number) => since === 0,
    'the disk fills': (_: number, call: string) => call === 'write',
};

/**
 * Does `act` on a copy of the phone once for each call that it makes, to a port or from the core to iOS, with the
 * trouble beginning at that call. Each copy comes back with its app closed and the trouble over.
 */
export const withTroubleAtEachCall = async <Result>(
    state: PhoneState,
    trouble: (since: number, call: string, session: Session) => unknown,
    act: (session: Session) => Promise<Result>,
) => {
    const runs = [];
    for (let first = 0; ; first++) {
        const calls: string[] = [];
        let troubled: Session | undefined;
        const meddle: Interceptor = (call, proceed) => {
            if (troubled && calls.push(call) > first && trouble(calls.length - 1 - first, call, troubled)) {
                throw new Error(`${call} failed`);
            }
            return proceed();
        };
        const meddleLater: Interceptor = async (call, proceed) => meddle(call, proceed);

        const phone = createPhone(copyOf(state), {
            createCore: host => createImitationCore(intercept(host, HOST_CALLS, meddle)),
        });
        const { store, screenTime } = phone.ports;
        const session = await launch(phone, {
            store: intercept(store, Object.keys(store), meddleLater),
            screenTime: intercept(screenTime, ['register', 'unregister', 'readStatus', 'clearAll'], meddleLater),
        });

        troubled = session;
        const result = await act(session);
        troubled = undefined;
        session.app.stop();
        if (calls.length <= first) {
            return runs;
        }
        runs.push({ ...session, result, where: `call ${first + 1}, ${calls[first]}` });
    }
};
