import { at, hours, range } from '../rules/samples';
import { failing, install, OK, relaunch } from './rig';
import { withTroubleAtEachCall } from './sabotage';

/** Windows from Monday 09:00 to 09:15 on, that end from 15:00 on. Seventeen or more have to be packed. */
const staggered = count =>
    Object.fromEntries(
        range(count).map(index => [
            `S${index}`,
            { startMin: 540 + (index % 4) * 5, endMin: 900 + index * 20, appTokens: [`app${index}`] },
        ]),
    );

const refusingFromThen = (_, call) => call === 'startMonitor';

test('no shield drops for a moment while the monitors are packed and unpacked again', async () => {
    const { phone, app, save, shieldedApps } = await install({ Work: {} });
    const everOpen = [];
    phone.onChange(() => everOpen.push(!shieldedApps().includes('a')));
    const settle = () => phone.stayAwakeUntil(phone.state.clock.now + 60_000);
    for (const [id, fields] of Object.entries(staggered(18))) {
        expect(await save(id, fields)).toEqual(OK);
        await settle();
    }
    expect(await app.repair()).toBe(true);
    for (const id of Object.keys(staggered(18))) {
        await app.remove(id);
        await settle();
    }
    expect(new Set(everOpen)).toEqual(new Set([false]));
});

test('a refusal shows, with its reason, only on the card that it left without a monitor', async () => {
    const session = await install({ Work: {} });
    session.phone.state.center.refusing = true;
    await session.save('Twin');
    await session.save('Night', hours('22:00-06:00'));

    const { app, phone, states, card } = await relaunch(session);
    expect(states()).toEqual({ Work: 'shielding', Twin: 'shielding', Night: 'notRegistered' });
    expect(card('Night').refusal).toBe('unknown');
    expect(await app.repair()).toBe(false);
    phone.state.center.refusing = false;
    expect(await app.repair()).toBe(true);
    expect(card('Night')).toMatchObject({ state: 'next', refusal: null });
});

test('a rejected register call shows as "Not registered" with a reason', async () => {
    const { save, card } = await relaunch(await install(), { screenTime: { register: failing } });
    await save('Night', hours('22:00-06:00'));
    expect(card('Night')).toMatchObject({ state: 'notRegistered', refusal: 'unknown' });
});

test('when packing fails halfway, each card that reads well ends on time, and Repair mends the rest', async () => {
    const { S16: seventeenth, ...sixteen } = staggered(17);
    const { state } = (await install(sixteen)).phone;
    const runs = await withTroubleAtEachCall(state, refusingFromThen, ({ save }) => save('S16', seventeenth));
    const halfway = runs.filter(({ where }) => where.endsWith('startMonitor'));
    expect(halfway.length).toBeGreaterThan(8);

    for (const { phone, app, shown, shieldedApps, where } of halfway) {
        const trusted = shown().cards.filter(card => card.state !== 'notRegistered');
        for (const { schedule, endsAt } of trusted) {
            await phone.sleepUntil((endsAt - 1) * 60_000);
            await phone.sleepUntil(endsAt * 60_000);
            expect([where, ...shieldedApps()]).not.toContain(schedule.appTokens[0]);
        }
        expect([where, await app.repair()]).toEqual([where, true]);
    }
});

test('a refused echo neither fails the save nor shows', async () => {
    const runs = await withTroubleAtEachCall((await install()).phone.state, refusingFromThen, s => s.save('Work'));
    const [windowRefused, ...echoRefused] = runs.filter(({ where }) => where.endsWith('startMonitor'));
    expect(windowRefused.states()).toEqual({ Work: 'notRegistered' });
    expect(new Set(echoRefused.map(({ states }) => states().Work))).toEqual(new Set(['shielding']));
});

test('reading never repairs, and token sets are compared, not counts', async () => {
    const session = await install({ Work: {} });
    session.phone.settings.write({ ...session.phone.settings.read(), appTokens: ['z'] });
    await session.phone.bringAppForward();
    const { card, shown, shieldedApps } = await relaunch(session);
    expect(card('Work')).toMatchObject({ state: 'mismatch', mismatches: ['shieldMissing'] });
    expect([shown().troubles.strayShield, shieldedApps()]).toEqual([true, ['z']]);
});

test.each([
    ['Repair', ({ app }) => app.repair()],
    ['a zone change', ({ phone }) => phone.setClock({ zone: 'Europe/Berlin' })],
])('%s restarts every monitor, since a dead one can stay listed, and keeps the end of a break', async (_, cause) => {
    const session = await install({ Work: {} });
    const { phone, card } = session;
    await phone.tapPrimary({ app: 'a' });
    const before = Object.values(phone.state.center.monitors);
    await cause(session);
    const after = Object.values(phone.state.center.monitors);
    expect(after.filter(monitor => !before.includes(monitor))).toHaveLength(before.length);
    expect(card('Work')).toMatchObject({ breaksLeft: 2, runningBreak: { until: at('Mon 10:05') } });
});

test('the shield follows a change to the 12-hour clock', async () => {
    const { phone } = await install({ Work: {} });
    await phone.setClock({ uses24Hours: false });
    expect((await phone.open({ app: 'a' })).body).toMatch(/until 6:00\sPM/);
});
