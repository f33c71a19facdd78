import { createBlocker } from '../../src/services/blocker';
import type { ServicePorts } from '../../src/types/ports';
import type { Schedule } from '../../src/types/schedule';
import type { ScheduleView, Snapshot } from '../../src/types/snapshot';
import { createPhone, freshPhoneState, type Phone, type PhoneOptions } from '../standIns/phone';
import { at, draftWith } from '../rules/samples';

type ReplacedCalls = { [Port in 'store' | 'screenTime' | 'billing']?: Partial<ServicePorts[Port]> };

export const OK = { kind: 'ok' };

export const failing = () => Promise.reject(new Error('No answer'));

/** A cold launch on this phone, with short ways to act on the app and to look at it. Schedules go by their names. */
export const launch = async (phone: Phone, replaced: ReplacedCalls = {}) => {
    const { ports } = phone;
    const app = createBlocker({
        ...ports,
        store: { ...ports.store, ...replaced.store },
        screenTime: { ...ports.screenTime, ...replaced.screenTime },
        billing: { ...ports.billing, ...replaced.billing },
    });
    await app.start();
    const shown = () => app.getSnapshot() as Snapshot;
    const card = (id: string) => shown().cards.find(({ schedule }) => schedule.id === id) as ScheduleView;
    return {
        phone,
        app,
        shown,
        card,
        states: () => Object.fromEntries(shown().cards.map(({ schedule, state }) => [schedule.id, state])),
        shieldedApps: () => [...phone.settings.read().appTokens].sort(),
        save: (id: string, fields: Partial<Schedule> = {}, confirmed = true) =>
            app.save({ ...(card(id)?.schedule ?? draftWith({ id, name: id })), ...fields }, confirmed),
    };
};

export type Session = Awaited<ReturnType<typeof launch>>;

interface InstallOptions extends PhoneOptions {
    now?: number;
    zone?: string;
    pro?: boolean;
}

/** A phone with access granted and these schedules saved. Unless told otherwise it has Pro, on Monday at 10:00. */
export const install = async (schedules: Record<string, Partial<Schedule>> = {}, options: InstallOptions = {}) => {
    const { now = at('Mon 10:00'), zone = 'UTC', pro = true } = options;
    const phone = createPhone(freshPhoneState(now, zone), options);
    await phone.setAuthorization('approved');
    if (pro) {
        await phone.billing.approve();
    }
    const session = await launch(phone);
    await session.app.finishOnboarding();
    for (const [id, fields] of Object.entries(schedules)) {
        const outcome = await session.save(id, fields);
        if (outcome.kind !== 'ok') {
            throw new Error(`${id} was not saved: ${JSON.stringify(outcome)}`);
        }
    }
    await phone.stayAwakeUntil(now);
    return session;
};

export const relaunch = ({ app, phone }: Session, replaced?: ReplacedCalls) => {
    app.stop();
    return launch(phone, replaced);
};
