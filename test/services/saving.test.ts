import { INVALID } from '../../src/constants/strings';
import { at, hours, localAt } from '../rules/samples';
import { failing, install, OK, relaunch } from './rig';

const confirmUntil = time => ({ kind: 'confirm', until: localAt(time) });

test.each([
    [{ name: ' ' }, INVALID.nameBlank],
    [{ days: [] }, INVALID.noDays],
    [{ days: [7] }, INVALID.unknownDay],
    [hours('09:00-09:00'), INVALID.equalTimes],
    [{ endMin: 1440 }, INVALID.time],
    [{ startMin: 541 }, INVALID.time],
    [{ breaksPerDay: 11 }, INVALID.breaksPerDay],
    [{ breakMinutes: NaN }, INVALID.breakMinutes],
    [{ breakGapMinutes: 61 }, INVALID.breakGapMinutes],
    [{ appTokens: [] }, INVALID.noItems],
])('%j is refused with its reason, and changes nothing', async (fields, message) => {
    const { phone, save } = await install({ Work: {} });
    const before = { ...phone.state.store };
    expect([await save('Work', fields), phone.state.store]).toEqual([{ kind: 'invalid', message }, before]);
});

test('a double tap on Save makes one schedule', async () => {
    const { app, shown } = await install({}, { pro: false });
    const draft = { ...app.newDraft(), appTokens: ['a'] };
    expect(await Promise.all([app.save(draft), app.save(draft)])).toEqual([OK, OK]);
    expect(shown().cards).toMatchObject([{ schedule: { days: [1, 2, 3, 4, 5], ...hours('09:00-18:00') } }]);
});

test('a store that can’t be written fails the save and changes nothing', async () => {
    const { save, states, shieldedApps } = await relaunch(await install({ Work: {} }), { store: { write: failing } });
    expect(await save('New', { appTokens: ['b'] })).toEqual({ kind: 'storageFailed' });
    expect([states(), shieldedApps()]).toEqual([{ Work: 'shielding' }, ['a']]);
});

test('the lock is judged when the change is saved, not when the editor opened', async () => {
    const { phone, app, card } = await install({ Exam: { strict: true } }, { now: at('Mon 08:59') });
    const draft = { ...card('Exam').schedule, strict: false };
    await phone.stayAwakeUntil(at('Mon 09:01'));
    expect(await app.save(draft)).toEqual({ kind: 'strict', until: localAt('Mon 18:00') });
});

test('only a change that locks at once or for longer asks first, naming the end', async () => {
    const { app, save, card } = await install({
        Work: {},
        Exam: { strict: true },
        Off: { strict: true, enabled: false },
    });
    expect(await save('Work', { strict: true }, false)).toEqual(confirmUntil('Mon 18:00'));
    expect(await save('Exam', hours('09:00-01:00'), false)).toEqual(confirmUntil('Tue 01:00'));
    expect(await app.setEnabled('Off', true)).toEqual(confirmUntil('Mon 18:00'));
    expect(await app.startNow('Off', 45)).toEqual(confirmUntil('Mon 10:45'));
    expect(['Work', 'Exam', 'Off'].map(id => card(id).lockedUntil)).toEqual([null, localAt('Mon 18:00'), null]);

    expect(await save('Exam', { name: 'Finals', appTokens: ['a', 'b'] }, false)).toEqual(OK);
    await app.pause('Work', '2027-02-01');
    expect(await save('Work', { strict: true }, false)).toEqual(OK);
    expect(await app.resume('Work')).toEqual(confirmUntil('Mon 18:00'));
});
