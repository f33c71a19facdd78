import { at, hours, localAt } from '../rules/samples';
import { install, OK } from './rig';

test('a duplicate is a new schedule with no pause, and meets the free limit', async () => {
    const { app, card } = await install({ Work: hours('08:00-12:00') }, { pro: false });
    await app.pause('Work', '2027-02-05');
    const copy = app.duplicateDraft(card('Work').schedule);
    expect(await app.save(copy)).toEqual({ kind: 'paywall', feature: 'schedules' });
    await app.buy();
    await app.save(copy);
    expect(card(copy.id)).toMatchObject({ state: 'shielding', schedule: { name: 'Work copy', endMin: 720 } });
});

test('a copy of a running strict schedule asks before it locks', async () => {
    const { app, card } = await install({ Exam: { strict: true } });
    const copy = app.duplicateDraft(card('Exam').schedule);
    expect(await app.save(copy)).toEqual({ kind: 'confirm', until: localAt('Mon 18:00') });
});

test('a copy with strict turned off leaves the original locked', async () => {
    const { phone, app, card } = await install({ Exam: { strict: true } });
    expect(await app.save({ ...app.duplicateDraft(card('Exam').schedule), strict: false })).toEqual(OK);
    expect([card('Exam').lockedUntil, await phone.tapPrimary({ app: 'a' })]).toEqual([localAt('Mon 18:00'), 'refused']);
});

test('a copy overlaps the break of its original, and shields at once with its own breaks', async () => {
    const { phone, app, card, shieldedApps } = await install({ Work: {} });
    await phone.tapPrimary({ app: 'a' });
    const copy = app.duplicateDraft(card('Work').schedule);
    await app.save(copy);
    expect([shieldedApps(), card('Work').breaksLeft, card(copy.id).breaksLeft]).toEqual([['a'], 2, 3]);
});

test('a copy does not inherit a running Start now', async () => {
    const { app, card } = await install({ Night: hours('22:00-06:00') });
    await app.startNow('Night', 60);
    const copy = app.duplicateDraft(card('Night').schedule);
    await app.save(copy);
    expect([card('Night').state, card(copy.id).state]).toEqual(['shielding', 'next']);
});

test('a copy saved after midnight joins the night that began the day before', async () => {
    const { app, card } = await install({ Night: { days: [1], ...hours('22:00-06:00') } }, { now: at('Tue 00:00') });
    const copy = app.duplicateDraft(card('Night').schedule);
    await app.save(copy);
    expect(card(copy.id)).toMatchObject({ state: 'shielding', endsAt: localAt('Tue 06:00') });
});

test('a copy drafted before a refund meets the Paywall when it is saved', async () => {
    const { phone, app, card } = await install({ Work: {} });
    const copy = app.duplicateDraft(card('Work').schedule);
    await phone.billing.refund();
    expect(await app.save(copy)).toEqual({ kind: 'paywall', feature: 'schedules' });
});

test('Remove all clears a strict copy with its original', async () => {
    const { app, card, states, shieldedApps } = await install({ Exam: { strict: true } });
    expect(await app.save(app.duplicateDraft(card('Exam').schedule), true)).toEqual(OK);
    await app.removeAll();
    expect([states(), shieldedApps()]).toEqual([{}, []]);
});
