import type { Refusal } from '../../../src/types/ports';
import type { Selection } from '../../../src/types/schedule';
import { byKind } from '../../../src/utils/selection';
import { type CoreFactory, type CoreHost, type Interval, MonitorRefused, type NativeCore } from './contract';
import { startSwiftProcess } from './swiftProcess';

type Exchange = (message: object) => unknown;

/** One key, which names a question for the host or ends the call. See `Outgoing` in the driver's Wire.swift. */
interface FromSwift {
    returned?: { value?: unknown };
    threw?: { message: string; hostErrorId?: number };
}

const answersOf = (host: CoreHost, lastRead: Map<string, string | null>) => {
    const start = ({ name, ...interval }: { name: string } & Interval) => host.startMonitor(name, interval);
    const answers: Record<string, (question: never) => object | void> = {
        read({ key }: { key: string }) {
            const text = host.read(key);
            const unchanged = lastRead.get(key) === text;
            lastRead.set(key, text);
            // Through UTF-8, as on the phone, so text that was cut inside an emoji still arrives.
            return unchanged ? { unchanged } : { text: text && Buffer.from(text).toString() };
        },
        write: ({ key, text }: { key: string; text: string }) => host.write(key, text),
        remove: ({ key }: { key: string }) => host.remove(key),
        listMonitors() {
            const monitors = host.listMonitors();
            const oneShots = Object.entries(monitors).filter(([, interval]) => 'endsAt' in interval);
            return { listed: { names: Object.keys(monitors), oneShots: Object.fromEntries(oneShots) } };
        },
        startDaily: start,
        startOnce: start,
        stopMonitors: ({ names }: { names: string[] }) => host.stopMonitors(names),
        readShields: () => ({ shields: host.readShields() }),
        writeShields: ({ shields }: { shields: Selection }) => host.writeShields(byKind(kind => shields[kind])),
    };
    return answers;
};

/** Like the imitation, each call runs to its end before it returns, so both cores meet the same interleavings. */
const coreOver = (exchange: Exchange, host: CoreHost, lastRead: Map<string, string | null>): NativeCore => {
    const answers = answersOf(host, lastRead);
    const send = (message: object | void) => exchange({ ...message, now: host.now(), zone: host.zone() }) as FromSwift;

    const call = async <Result>(method: keyof NativeCore, args: object = {}): Promise<Result> => {
        const hostErrors: unknown[] = [];
        const answer = (message: FromSwift) => {
            const [[name, question]] = Object.entries(message);
            try {
                return answers[name](question as never);
            } catch (error) {
                const refusal = error instanceof MonitorRefused ? error.refusal : null;
                return { error: { id: hostErrors.push(error) - 1, refusal } };
            }
        };

        let message = send({ call: { [method]: args } });
        while (!message.returned) {
            if (message.threw) {
                const { hostErrorId } = message.threw;
                throw hostErrorId === undefined ? new Error(message.threw.message) : hostErrors[hostErrorId];
            }
            message = send(answer(message));
        }
        return message.returned.value as Result;
    };

    return {
        wake: () => call('wake'),
        describeShield: tokens => call('describeShield', { tokens }),
        spendBreak: tokens => call('spendBreak', { tokens }),
        register: async (monitors, restart) =>
            (await call<Refusal | undefined>('register', { monitors, restart })) ?? null,
        unregister: names => call('unregister', { names }),
        readSystem: () => call('readSystem'),
        clearAll: () => call('clearAll'),
    };
};

/** The real Swift core, in one process that serves any number of hosts. */
export const startSwiftCore = async (): Promise<{ createCore: CoreFactory; close(): Promise<void> }> => {
    const { exchange, close } = await startSwiftProcess('CoreDriver');
    const lastRead = new Map<string, string | null>();
    return { createCore: host => coreOver(exchange, host, lastRead), close };
};
