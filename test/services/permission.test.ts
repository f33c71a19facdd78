import { at, hours } from '../rules/samples';
import { failing, install, OK, relaunch } from './rig';

/** Relaunches with iOS reporting `reported.authorization`, while that is set, whatever the truth is. */
const relaunchMisled = (session, reported) => {
    const { readStatus, requestAuthorization } = session.phone.ports.screenTime;
    return relaunch(session, {
        screenTime: {
            readStatus: async () => ({ ...(await readStatus()), ...reported }),
            requestAuthorization() {
                delete reported.authorization;
                return requestAuthorization();
            },
            onAuthorizationChange: () => () => {},
        },
    });
};

test('without access schedules are kept and saved, and granting it registers them', async () => {
    const { phone, app, save, states, card, shieldedApps } = await install({ Work: {}, Off: { enabled: false } });
    await phone.setAuthorization('denied');
    expect(await save('Late', { appTokens: ['b'] })).toEqual(OK);
    expect(new Set(Object.values(states()))).toEqual(new Set(['notRegistered']));

    expect(await app.requestPermission()).toBe('approved');
    expect([states(), shieldedApps()]).toEqual([{ Work: 'shielding', Off: 'off', Late: 'shielding' }, ['a', 'b']]);
    expect(['Work', 'Off', 'Late'].map(id => card(id).schedule.needsRepick)).toEqual([true, true, false]);
});

test('a strict lock holds without access', async () => {
    const { phone, app, save } = await install({ Exam: { strict: true, appTokens: ['a', 'b'] } });
    await phone.setAuthorization('denied');
    expect((await app.remove('Exam')).kind).toBe('strict');
    expect((await save('Exam', { appTokens: ['a'], needsRepick: false })).kind).toBe('strict');
});

describe('while the status reads notDetermined after launch', () => {
    test('an earlier grant never shows as missing', async () => {
        const { phone, app, shown, card } = await relaunchMisled(await install({ Work: {} }), {
            authorization: 'notDetermined',
        });
        const seen = new Set([shown().status.authorization]);
        app.subscribe(() => seen.add(shown().status.authorization));
        await phone.stayAwakeUntil(at('Mon 10:01'));
        await phone.bringAppForward();
        expect([...seen]).toEqual(['approved']);
        expect(card('Work')).toMatchObject({ state: 'shielding', schedule: { needsRepick: false } });
    });

    test('a failed request is not treated as a revocation', async () => {
        const session = await install({ Work: {} });
        const reading = { ...(await session.phone.ports.screenTime.readStatus()), authorization: 'notDetermined' };
        const { phone, card } = await relaunch(session, {
            screenTime: { readStatus: async () => reading, requestAuthorization: async () => 'notDetermined' },
        });
        await phone.stayAwakeUntil(at('Mon 10:01'));
        expect(card('Work')).toMatchObject({ state: 'shielding', schedule: { needsRepick: false } });
    });

    test('a grant that is really gone shows within seconds', async () => {
        const first = await install({ Work: {} }, { askPermission: async () => false });
        first.app.stop();
        await first.phone.setAuthorization('notDetermined');
        const { phone, shown, card } = await relaunch(first);
        await phone.stayAwakeUntil(at('Mon 10:00:05'));
        expect(shown().status.authorization).toBe('denied');
        expect(card('Work')).toMatchObject({ state: 'notRegistered', schedule: { needsRepick: true } });
    });
});

describe('when only a refused monitor gives a revocation away', () => {
    const revokedUnnoticed = async () => {
        const session = await relaunchMisled(await install({ Work: {} }), { authorization: 'approved' });
        await session.phone.setAuthorization('denied');
        await session.save('Night', hours('22:00-06:00'));
        return session;
    };

    test('access shows as denied, and stays so on coming back to the app', async () => {
        const { phone, shown } = await revokedUnnoticed();
        expect(shown().status.authorization).toBe('denied');
        await phone.bringAppForward();
        expect(shown().status.authorization).toBe('denied');
    });

    test('granting it again registers, and asks for the apps to be chosen again', async () => {
        const { app, card, shieldedApps } = await revokedUnnoticed();
        await app.requestPermission();
        expect(card('Work')).toMatchObject({ state: 'shielding', schedule: { needsRepick: true } });
        expect(shieldedApps()).toEqual(['a']);
    });
});

test('a read-back that iOS does not answer is reported, and is not taken for a revocation', async () => {
    const silent = await relaunch(await install({ Work: {} }), { screenTime: { readStatus: failing } });
    await silent.phone.stayAwakeUntil(at('Mon 10:01'));
    expect([await silent.app.repair(), silent.shown().troubles.systemSilent]).toEqual([false, true]);
    const { card } = await relaunch(silent);
    expect(card('Work')).toMatchObject({ state: 'shielding', schedule: { needsRepick: false } });
});
