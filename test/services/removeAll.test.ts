import { at, hours } from '../rules/samples';
import { createImitationCore } from '../standIns/core/imitation';
import { install, launch } from './rig';
import { HOST_CALLS, intercept, TROUBLES, withTroubleAtEachCall } from './sabotage';

const NOTHING = { keys: ['appState', 'entitlement', 'plan', 'registration'], traces: null, monitors: [], shields: [] };

/** Every schedule and token here has "secret" in its name. */
const busyPhone = async () => {
    const session = await install({
        secretStrict: { strict: true, allDay: true, categoryTokens: ['secretCategory'], appTokens: [] },
        secretBreak: { appTokens: ['secretApp'], breakGapMinutes: 30 },
        secretStarted: { ...hours('22:00-06:00'), webDomainTokens: ['secretSite'], appTokens: [] },
    });
    const { phone, app, save } = session;
    await app.pause('secretStarted', '2027-02-03');
    await app.startNow('secretStarted', 60);
    await phone.tapPrimary({ app: 'secretApp' });
    phone.state.center.refusing = true;
    await save('secretRefused', hours('13:10-14:20'));
    phone.state.center.refusing = false;
    await phone.stayAwakeUntil(at('Mon 10:01'));
    return session;
};

const remains = phone => ({
    keys: Object.keys(phone.state.store).sort(),
    traces: JSON.stringify(phone.state.store).match(/secret\w+/g),
    monitors: Object.keys(phone.center.list()),
    shields: Object.values(phone.settings.read()).flat(),
});

test('it clears strict, all-day, paused and started schedules and their breaks, for good', async () => {
    const { phone, app, shown } = await busyPhone();
    await app.setAppearance('light');
    expect(await app.removeAll()).toEqual([]);
    expect(remains(phone)).toEqual(NOTHING);
    expect(shown()).toMatchObject({ cards: [], pro: true, onboarded: true, appearance: 'light' });
    await phone.stayAwakeUntil(at('Fri 10:00'));
    expect(remains(phone)).toEqual(NOTHING);
});

test('it needs no permission and no readable data', async () => {
    const { phone, app, shown } = await busyPhone();
    phone.store.corrupt();
    phone.state.authorization = 'denied';
    await app.refresh();
    expect(await app.removeAll()).toEqual([]);
    expect(remains(phone)).toMatchObject({ traces: null, monitors: [], shields: [] });
    expect(shown()).toMatchObject({ pro: true, onboarded: true, troubles: { unreadable: null } });
});

test('Pro survives when its record was damaged after Home last read it', async () => {
    const { phone, app, shown } = await busyPhone();
    phone.store.corrupt();
    await app.removeAll();
    expect(shown().pro).toBe(true);
});

test('whichever call fails, it reports what remains, and the next launch clears that', async () => {
    const { state } = (await busyPhone()).phone;
    const runs = await withTroubleAtEachCall(state, TROUBLES['one call fails'], ({ app }) => app.removeAll());
    expect(new Set(runs.flatMap(({ result }) => result))).toEqual(
        new Set(['data', 'monitors', 'shields', 'unconfirmed']),
    );
    for (const { phone, result, where } of runs) {
        const { traces, monitors, shields } = remains(phone);
        const left = [traces && 'data', monitors[0] && 'monitors', shields[0] && 'shields'].filter(Boolean);
        expect({ where, result }).toEqual({ where, result: expect.arrayContaining(left) });
        await launch(phone);
        expect({ where, ...remains(phone) }).toEqual({ where, ...NOTHING });
    }
});

test('a callback between any two of its calls leaves nothing behind', async () => {
    const wakeOnce = (since, _, { phone }) => {
        if (since === 0) {
            createImitationCore(phone.host).wake();
        }
    };
    const runs = await withTroubleAtEachCall((await busyPhone()).phone.state, wakeOnce, ({ app }) => app.removeAll());
    expect(runs.length).toBeGreaterThan(10);
    for (const { phone, result, where } of runs) {
        expect({ where, result, ...remains(phone) }).toEqual({ where, result: [], ...NOTHING });
    }
});

test.each([1, 2, 3, 4, 5, 6])('a callback that it overtakes after %i calls leaves nothing behind', async count => {
    const { phone, app } = await busyPhone();
    const wakeWith = interceptor => createImitationCore(intercept(phone.host, HOST_CALLS, interceptor)).wake();
    // A callback can't be paused, so it is stopped, then run again with the same first answers.
    const answers = [];
    await wakeWith((_, proceed) => {
        if (answers.length === count) {
            throw new Error('Stopped');
        }
        answers.push(proceed());
        return answers.at(-1);
    });
    expect(answers).toHaveLength(count);
    await app.removeAll();
    await wakeWith((_, proceed) => (answers.length > 0 ? answers.shift() : proceed()));
    expect(remains(phone)).toEqual(NOTHING);
});

test('a schedule saved after a removal that failed is not swept away when the removal is finished', async () => {
    const { phone } = await busyPhone();
    const failsOnce = jest.fn(phone.ports.screenTime.clearAll).mockRejectedValueOnce(new Error('No answer'));
    const { app, save } = await launch(phone, { screenTime: { clearAll: failsOnce } });
    expect(await app.removeAll()).toEqual(['monitors', 'shields']);
    await save('Fresh');
    const { states, shieldedApps } = await launch(phone);
    expect([states(), shieldedApps()]).toEqual([{ Fresh: 'shielding' }, ['a']]);
});
