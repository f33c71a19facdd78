import { at, localAt } from '../rules/samples';
import { install, OK } from './rig';

test.each(['work', 'study', 'evening', 'sleep'] as const)('the %s preset saves on the free tier', async preset => {
    const { app, save } = await install({}, { pro: false });
    expect(await save('New', app.presetFields(preset))).toEqual(OK);
});

test('a preset cannot move a running strict window', async () => {
    const { app, save } = await install({ Exam: { strict: true } });
    expect(await save('Exam', app.presetFields('evening'))).toEqual({ kind: 'strict', until: localAt('Mon 18:00') });
});

test('where Work and Study overlap, the end of Work leaves the apps of Study shielded', async () => {
    const { phone, app, save, shieldedApps } = await install();
    await save('First', { ...app.presetFields('work'), appTokens: ['a', 'b'] });
    await save('Second', { ...app.presetFields('study'), appTokens: ['b', 'c'] });
    await phone.stayAwakeUntil(at('Mon 17:00'));
    expect(shieldedApps()).toEqual(['b', 'c']);
});

test('Sleep saved after midnight shields at once, until that morning', async () => {
    const { app, save, card } = await install({}, { now: at('Tue 00:30') });
    await save('New', app.presetFields('sleep'));
    expect(card('New')).toMatchObject({ state: 'shielding', endsAt: localAt('Tue 07:00') });
});

test('after a refund a preset makes no second schedule', async () => {
    const { phone, app, save } = await install({ Work: {} });
    await phone.billing.refund();
    expect(await save('New', app.presetFields('sleep'))).toEqual({ kind: 'paywall', feature: 'schedules' });
});

test('the name of a preset is numbered while it is taken, and not after Remove all', async () => {
    const { app } = await install({ Work: {} });
    expect(app.presetFields('work').name).toBe('Work 2');
    await app.removeAll();
    expect(app.presetFields('work').name).toBe('Work');
});
