import { hours, range, tokens } from '../rules/samples';
import { install, OK } from './rig';

describe('50 of a kind at once', () => {
    const WORK = { appTokens: tokens('w', 30) };
    const STUDY = { ...hours('17:55-20:00'), appTokens: tokens('s', 21) };
    const TOO_MANY = {
        kind: 'limit',
        limit: { cap: 'items', tokenKind: 'appTokens', count: 51, names: ['Work', 'Study'] },
    };

    test('Save names the schedules that clash, and stores nothing', async () => {
        const { phone, save } = await install({ Work: WORK, Sites: { appTokens: [], webDomainTokens: ['news'] } });
        const before = { ...phone.state.store };
        expect([await save('Study', STUDY), phone.state.store]).toEqual([TOO_MANY, before]);
    });

    test('exactly 50 fit, and an item in two schedules counts once', async () => {
        const { save, shieldedApps } = await install({ Work: WORK });
        expect(await save('Study', { appTokens: tokens('w', 50), categoryTokens: tokens('c', 50) })).toEqual(OK);
        expect(shieldedApps()).toHaveLength(50);
    });

    test('enabling and Start now are checked too, and a pause makes no room', async () => {
        const { app } = await install({ Work: WORK, Study: { ...STUDY, enabled: false } });
        expect(await app.startNow('Study', 15)).toEqual(TOO_MANY);
        await app.pause('Work', '2027-06-01');
        expect(await app.setEnabled('Study', true)).toEqual(TOO_MANY);
        expect([await app.startNow('Study', 15), await app.resume('Work')]).toEqual([OK, TOO_MANY]);
    });

    test('an edit that removes items is accepted while a zone change has exceeded the cap', async () => {
        const { app, phone, save } = await install({
            Work: WORK,
            Night: { ...hours('19:00-23:00'), appTokens: tokens('n', 30) },
        });
        await app.startNow('Work', 60);
        await phone.setClock({ zone: 'Asia/Tokyo' });
        expect(await save('Night', { appTokens: tokens('n', 25) })).toEqual(OK);
    });
});

test('32 distinct times fit, for any number of schedules, and a 33rd is refused', async () => {
    const pairs = range(16).map(index => [`S${index}`, { startMin: index * 60, endMin: index * 60 + 20 }]);
    const { app, save, shown } = await install(Object.fromEntries(pairs));
    expect(await save('Reuses', hours('03:00-09:20'))).toEqual(OK);
    expect(await save('Adds', hours('03:00-23:00'))).toEqual({ kind: 'limit', limit: { cap: 'times', count: 33 } });
    await app.setEnabled('S0', false);
    expect([await save('Adds', hours('03:00-23:00')), shown().status.mismatches]).toEqual([OK, []]);
});

test('a third Start now is refused, unless it ends with another', async () => {
    const { app } = await install({ A: {}, B: {}, C: {} });
    expect([await app.startNow('A', 20), await app.startNow('B', 30)]).toEqual([OK, OK]);
    expect(await app.startNow('C', 40)).toEqual({ kind: 'limit', limit: { cap: 'startNow' } });
    expect(await app.startNow('C', 30)).toEqual(OK);
});

describe('with every one-shot monitor waiting for the end of a break', () => {
    const NO_ROOM = { kind: 'refused', refusal: 'tooMany' };
    const fiveSchedules = () =>
        install(
            Object.fromEntries([...'abcde'].map((id, index) => [id, { appTokens: [id], breakMinutes: 20 + index }])),
        );
    const takeBreaks = (phone, apps) => Promise.all([...apps].map(app => phone.tapPrimary({ app })));

    test('Start now does not take the place of one', async () => {
        const { phone, app, shown } = await fiveSchedules();
        await takeBreaks(phone, 'bcde');
        expect([await app.startNow('a', 15), shown().status.mismatches]).toEqual([NO_ROOM, []]);
    });

    test('nor does a schedule that is turned back on in the middle of its break', async () => {
        const { phone, app, shown } = await fiveSchedules();
        await takeBreaks(phone, 'a');
        await app.setEnabled('a', false);
        await takeBreaks(phone, 'bcde');
        expect([await app.setEnabled('a', true), shown().status.mismatches]).toEqual([NO_ROOM, []]);
    });
});
