import { INVALID } from '../../src/constants/strings';
import { at, DAY, hours, localAt } from '../rules/samples';
import { install, OK } from './rig';

const NIGHT = hours('22:00-06:00');

test.each([14, 481, 20.5, NaN, '30'])('Start now for %p minutes is refused', async minutes => {
    const { app } = await install({ Night: NIGHT });
    expect(await app.startNow('Night', minutes)).toEqual({ kind: 'invalid', message: INVALID.startNowLength });
});

test('a Start now whose end iOS refuses is taken back', async () => {
    const { phone, app, states, shieldedApps } = await install({ Night: NIGHT });
    phone.state.center.refusing = true;
    expect(await app.startNow('Night', 30)).toEqual({ kind: 'refused', refusal: 'unknown' });
    expect([states(), shieldedApps()]).toEqual([{ Night: 'next' }, []]);
});

test('setting the clock back past a Start now ends it, and breaks still work', async () => {
    const { phone, app, shieldedApps } = await install({ Work: {}, Night: { ...NIGHT, appTokens: ['n'] } });
    await app.startNow('Night', 30);
    await phone.setClock({ now: at('Mon 10:00') - 14 * DAY });
    expect([shieldedApps(), await phone.tapPrimary({ app: 'a' })]).toEqual([['a'], 'granted']);
});

test.each([
    ['2027-01-31', INVALID.dateInPast],
    ['2027-02-30', INVALID.notADate],
    ['tomorrow', INVALID.notADate],
    ['2031-01-01', INVALID.dateTooFar],
])('a pause through %s is refused', async (through, message) => {
    const { app } = await install({ Work: {} });
    expect(await app.pause('Work', through)).toEqual({ kind: 'invalid', message });
});

test('a paused card says when it resumes', async () => {
    const { app, card } = await install({ Work: { days: [1, 5] } });
    await app.pause('Work', '2027-02-02');
    expect(card('Work')).toMatchObject({ state: 'next', paused: true, nextAt: localAt('Fri 09:00') });
});

test('after midnight, skipping the running night leaves the coming one', async () => {
    const { app, card, shieldedApps } = await install({ Night: NIGHT }, { now: at('Tue 01:00') });
    expect(await app.pause('Night', card('Night').skippableDate)).toEqual(OK);
    expect([shieldedApps(), card('Night').nextAt]).toEqual([[], localAt('Tue 22:00')]);
});

test('a break during a Start now does not change when a pause resumes', async () => {
    const { app, phone, card } = await install({ Work: {} });
    await app.pause('Work', '2027-02-02');
    await app.startNow('Work', 60);
    await phone.tapPrimary({ app: 'a' });
    await app.refresh();
    expect(card('Work')).toMatchObject({ nextAt: localAt('Mon 10:05'), resumesAt: localAt('Wed 09:00') });
});

test('a strict Start now locks until its own end, not that of a window yet to start', async () => {
    const { app } = await install({ Work: { strict: true } }, { now: at('Mon 08:00') });
    expect(await app.startNow('Work', 90)).toEqual({ kind: 'confirm', until: localAt('Mon 09:30') });
});
