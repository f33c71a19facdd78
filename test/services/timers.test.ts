import { at, hours, MINUTE } from '../rules/samples';
import { install, relaunch } from './rig';

test('Home reads and publishes nothing between the moments when something shown changes', async () => {
    const first = await install({ Work: {} });
    const readStatus = jest.fn(first.phone.ports.screenTime.readStatus);
    const { phone, app, states } = await relaunch(first, { screenTime: { readStatus } });
    await phone.stayAwakeUntil(at('Mon 10:01'));
    const published = jest.fn();
    app.subscribe(published);
    readStatus.mockClear();

    await phone.stayAwakeUntil(at('Mon 17:59:59'));
    expect([readStatus.mock.calls, published.mock.calls]).toEqual([[], []]);
    await phone.stayAwakeUntil(at('Mon 18:00'));
    expect([states(), published.mock.calls.length]).toEqual([{ Work: 'next' }, 1]);
});

test('left open for a day, Home always shows what reading afresh would', async () => {
    const { phone, app, shown } = await install({
        Work: {},
        Exam: { ...hours('11:00-12:00'), strict: true },
        Night: hours('22:00-06:00'),
        Off: { enabled: false, appTokens: ['b'], breakMinutes: 30 },
    });
    await app.pause('Night', '2027-02-01');
    await app.startNow('Off', 150);
    await phone.tapPrimary({ app: 'b' });
    await phone.bringAppForward();
    for (let now = at('Mon 10:00'); now <= at('Tue 10:00'); now += 30 * MINUTE) {
        await phone.stayAwakeUntil(now);
        const left = { ...shown(), lastWakeUp: expect.any(Number) };
        await app.refresh();
        expect(shown()).toEqual(left);
    }
});

test('a lost callback shows as a mismatch after a short grace, and not before', async () => {
    const { phone, card } = await install({ Work: {} }, { now: at('Mon 08:59') });
    phone.state.center.callbacksToLose = 99;
    await phone.stayAwakeUntil(at('Mon 09:00:10'));
    expect(card('Work').mismatches).toEqual([]);
    await phone.stayAwakeUntil(at('Mon 09:00:40'));
    expect(card('Work').mismatches).toEqual(['shieldMissing']);
});

test('that mismatch goes when an echo mends it', async () => {
    const { phone, card } = await install({ Work: {} }, { now: at('Mon 08:59') });
    phone.state.center.callbacksToLose = 1;
    await phone.stayAwakeUntil(at('Mon 09:02'));
    expect(card('Work').state).toBe('shielding');
});

test('cards that did not change keep their identity', async () => {
    const { app, card } = await install({ Work: {}, Night: hours('22:00-06:00') });
    const before = card('Work');
    await app.setEnabled('Night', false);
    expect(card('Work')).toBe(before);
});

test('a stopped app follows nothing', async () => {
    const { phone, app, shown } = await install({ Work: {} });
    const before = shown();
    app.stop();
    await phone.stayAwakeUntil(at('Mon 19:00'));
    await phone.bringAppForward();
    expect(shown()).toBe(before);
});
