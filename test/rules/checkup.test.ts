import { runCheckup } from '../../src/rules/checkup';
import { NO_ITEMS } from '../../src/utils/selection';
import { failing, install, relaunch, type Session } from '../services/rig';
import { at, hours, MINUTE } from './samples';

const ALL_PASSED = { permission: 'passed', monitors: 'passed', shields: 'passed', wakeUp: 'passed' };
const REST_UNKNOWN = { monitors: 'unknown', shields: 'unknown', wakeUp: 'unknown' };

const getResults = async ({ app, phone, shown }: Session) => {
    await app.refresh();
    const checks = runCheckup(shown(), Math.floor(phone.state.clock.now / MINUTE));
    return Object.fromEntries(checks.map(({ subject, result }) => [subject, result]));
};

/** The schedule's window starts at 09:00. */
const installLosingCallbacks = async () => {
    const session = await install({ Work: {} }, { now: at('Mon 08:00') });
    session.phone.center.mischief.deliveries = () => [];
    return session;
};

test('a working phone passes every check, in dependency order', async () => {
    expect(Object.entries(await getResults(await install({ Work: {} })))).toEqual(Object.entries(ALL_PASSED));
});

test('without permission the other checks are unknown', async () => {
    const session = await install({ Work: {} });
    await session.phone.setAuthorization('denied');
    expect(await getResults(session)).toEqual({ permission: 'failed', ...REST_UNKNOWN });
});

test('with unreadable data only the permission is checked', async () => {
    const session = await install({ Work: {} });
    session.phone.store.corrupt();
    expect(await getResults(session)).toEqual({ permission: 'passed', ...REST_UNKNOWN });
});

test('when iOS does not answer the read-back, nothing that depends on it passes', async () => {
    const session = await relaunch(await install({ Work: {} }), { screenTime: { readStatus: failing } });
    expect(await getResults(session)).toMatchObject(REST_UNKNOWN);
});

test('dropped monitors fail the monitor check alone', async () => {
    const session = await install({ Work: {} });
    session.phone.center.forgetAll();
    expect(await getResults(session)).toEqual({ ...ALL_PASSED, monitors: 'failed' });
});

test.each([
    ['missing', []],
    ['stray', ['a', 'z']],
])('a %s shield fails the shield check alone', async (_, appTokens) => {
    const session = await install({ Work: {} });
    session.phone.settings.write({ ...NO_ITEMS, appTokens });
    expect(await getResults(session)).toEqual({ ...ALL_PASSED, shields: 'failed' });
});

test.each([
    ['Mon 08:59', 'passed'],
    ['Mon 09:01', 'passed'],
    ['Mon 09:02', 'failed'],
])('with no callback for a 09:00 start, the wake-up check at %s has %s', async (time, expected) => {
    const session = await installLosingCallbacks();
    await session.phone.stayAwakeUntil(at(time));
    expect((await getResults(session)).wakeUp).toBe(expected);
});

test('a paused window needs no wake-up', async () => {
    const session = await installLosingCallbacks();
    await session.app.pause('Work', '2027-02-01');
    await session.phone.stayAwakeUntil(at('Mon 09:10'));
    expect(await getResults(session)).toEqual(ALL_PASSED);
});

test('Repair clears a failed wake-up check once callbacks arrive again', async () => {
    const session = await installLosingCallbacks();
    const { phone, app } = session;
    await phone.stayAwakeUntil(at('Mon 09:10'));
    phone.center.mischief.deliveries = () => [0];
    await app.repair();
    await phone.stayAwakeUntil(at('Mon 09:10:01'));
    expect(await getResults(session)).toEqual(ALL_PASSED);
});

test('a window that began while the phone slept passes at the first pick-up', async () => {
    const session = await install({ Night: hours('23:00-08:00') });
    await session.phone.sleepUntil(at('Tue 07:00'));
    expect(await getResults(session)).toEqual(ALL_PASSED);
});
