import { NO_ITEMS } from '../../src/utils/selection';
import { draftWith, localAt } from '../rules/samples';
import { failing, install, OK } from './rig';

const picking = items => jest.fn(async () => ({ ...NO_ITEMS, ...items }));

test.each([
    [{ appTokens: [...'abc'] }, null],
    [{ appTokens: [...'abcd'] }, 'apps'],
    [{ categoryTokens: ['games'] }, 'categories'],
    [{ webDomainTokens: ['news'] }, 'sites'],
])('%j needs the Pro feature %s until Pro is bought', async (items, expectedFeature) => {
    const { app } = await install({}, { pro: false });
    expect(app.proNeededFor(draftWith(items))).toBe(expectedFeature);
    await app.buy();
    expect(app.proNeededFor(draftWith(items))).toBeNull();
});

test('an over-limit pick is returned in full, so that a purchase can apply it', async () => {
    const items = { appTokens: [...'abcd'], categoryTokens: ['games'], webDomainTokens: ['news'] };
    const { app } = await install({}, { pro: false, pick: picking(items) });
    expect(await app.pickItems(draftWith())).toMatchObject({ kind: 'picked', selection: items });
});

test.each([
    ['cancelled', async () => null],
    ['failed', failing],
])('a %s picker brings no selection', async (kind, pick) => {
    const { app } = await install({}, { pick });
    expect(await app.pickItems(draftWith())).toEqual({ kind });
});

test('earlier apps keep their order, which decides the three that a refund keeps', async () => {
    const { app } = await install({}, { pick: picking({ appTokens: [...'xabc'] }) });
    expect((await app.pickItems(draftWith({ appTokens: [...'cqba'] }))).selection.appTokens).toEqual([...'cbax']);
});

test('locked items that the picker drops are put back beside the new ones', async () => {
    const pick = picking({ categoryTokens: ['games'] });
    const { app, card, save } = await install({ Exam: { strict: true } }, { pick });
    const { selection, keptUntil } = await app.pickItems(card('Exam').schedule);
    expect(selection).toEqual({ ...NO_ITEMS, appTokens: ['a'], categoryTokens: ['games'] });
    expect([keptUntil, await save('Exam', selection, false)]).toEqual([localAt('Mon 18:00'), OK]);
});

test('after a revocation one pick replaces the void tokens, even under strict', async () => {
    const pick = picking({ appTokens: ['fresh'] });
    const { phone, app, card, save, shieldedApps } = await install({ Exam: { strict: true } }, { pick });
    await phone.setAuthorization('denied');
    await phone.setAuthorization('approved');

    const { selection, keptUntil } = await app.pickItems(card('Exam').schedule);
    expect([pick.mock.calls, keptUntil]).toEqual([[[NO_ITEMS]], null]);
    expect([await save('Exam', { ...selection, needsRepick: false }), shieldedApps()]).toEqual([OK, ['fresh']]);
    expect((await save('Exam', { appTokens: ['other'] })).kind).toBe('strict');
});
