import { at, hours } from '../rules/samples';
import { createPhone } from '../standIns/phone';
import { install, launch } from './rig';
import { copyOf, TROUBLES, withTroubleAtEachCall } from './sabotage';

const LATER = ['Mon 10:05', 'Mon 10:30', 'Mon 11:00', 'Mon 12:00', 'Mon 18:00', 'Mon 22:00', 'Tue 06:00'].map(at);

const ACTIONS = {
    'a new schedule': ({ save }) => save('New', { ...hours('09:30-11:00'), appTokens: ['n'] }),
    'an edit': ({ save }) => save('Work', { ...hours('09:00-11:00'), appTokens: ['e'] }),
    'a delete': ({ app }) => app.remove('Work'),
    'Start now': ({ app }) => app.startNow('Night', 30),
    'End break': ({ app }) => app.endBreak('Rest'),
    'a break': async ({ phone }) => ({ kind: (await phone.tapPrimary({ app: 'a' })) === 'granted' ? 'ok' : 'refused' }),
    'a refund': ({ phone }) => phone.billing.refund().then(() => ({ kind: 'ok' })),
    'Remove all': ({ app }) => app.removeAll().then(leftovers => (leftovers.length === 0 ? { kind: 'ok' } : null)),
};

let start;

beforeAll(async () => {
    const { phone, app } = await install({
        Work: { appTokens: ['a', 'b', 'c', 'd'] },
        Rest: { appTokens: ['r'], breakMinutes: 2 },
        Exam: { ...hours('09:00-12:00'), appTokens: ['x'], strict: true },
        Night: { ...hours('22:00-06:00'), appTokens: ['y'] },
    });
    await phone.tapPrimary({ app: 'r' });
    await phone.stayAwakeUntil(at('Mon 10:00'));
    app.stop();
    start = phone.state;
});

/** What the next launch shows, and what is then shielded through the day with the app closed. */
const aftermath = async phone => {
    await phone.stayAwakeUntil(phone.state.clock.now);
    const { app, shown, shieldedApps } = await launch(phone);
    if (shown().cards.some(({ refusal }) => refusal)) {
        await app.repair();
    }
    app.stop();
    const shielded = [shieldedApps().join()];
    for (const instant of LATER) {
        await phone.sleepUntil(instant);
        shielded.push(shieldedApps().join());
    }
    return JSON.stringify({ cards: shown().cards, status: shown().status, troubles: shown().troubles, shielded });
};

describe.each(Object.entries(ACTIONS))('%s', (_, act) => {
    const endings = new Map();

    beforeAll(async () => {
        endings.set(await aftermath(createPhone(copyOf(start))), 'undone');
        const session = await launch(createPhone(copyOf(start)));
        await act(session);
        session.app.stop();
        endings.set(await aftermath(session.phone), 'done');
    });

    test('is done whole or not at all, wherever the process dies', async () => {
        const seen = [];
        for (const { phone, where } of await withTroubleAtEachCall(start, TROUBLES['the process dies'], act)) {
            seen.push(endings.get(await aftermath(phone)) ?? `half done at ${where}`);
        }
        expect(endings.size).toBe(2);
        expect(seen.join()).toMatch(/^(undone,)*done(,done)*$/);
    });

    test.each(['one call fails', 'the disk fills'])('is done or not as it reports, wherever %s', async trouble => {
        const runs = await withTroubleAtEachCall(start, TROUBLES[trouble], act);
        expect(runs.length).toBeGreaterThan(5);
        for (const { phone, where, result } of runs) {
            const reported = result && (result.kind === 'ok' ? 'done' : 'undone');
            expect(`${where}: ${endings.get(await aftermath(phone))}`).toMatch(reported ? `: ${reported}` : 'done');
        }
    });
});

describe.each(Object.entries(TROUBLES))('with the app never opened again after %s', (_, trouble) => {
    test('no break is endless', async () => {
        const runs = await withTroubleAtEachCall(start, trouble, ACTIONS['a break']);
        expect(runs.length).toBeGreaterThan(5);
        for (const { phone, shieldedApps, where } of runs) {
            await phone.stayAwakeUntil(at('Mon 10:05'));
            expect([where, ...shieldedApps()]).toEqual([where, ...'abcdrx']);
        }
    });
});
