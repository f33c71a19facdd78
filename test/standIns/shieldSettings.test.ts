import type { Selection } from '../../src/types/schedule';
import { NO_ITEMS } from '../../src/utils/selection';
import { at, tokens } from '../rules/samples';
import { install } from '../services/rig';
import { createShieldSettings } from './shieldSettings';

const APP = { app: 'item0' };

const createSettings = (shields: Partial<Selection>, authorized = true) => {
    const state = { shields: NO_ITEMS, categories: { item1: [APP.app] } };
    const settings = createShieldSettings(state, () => authorized, jest.fn());
    settings.write({ ...NO_ITEMS, ...shields });
    return settings;
};

describe.each([
    ['appTokens', APP],
    ['categoryTokens', APP],
    ['webDomainTokens', { site: 'item0' }],
])('%s', (kind, target) => {
    test('50 are shielded', () => {
        expect(createSettings({ [kind]: tokens('item', 50) }).isShielded(target)).toBe(true);
    });

    test('51 shield nothing and read back empty', () => {
        const settings = createSettings({ [kind]: tokens('item', 51) });
        expect([settings.isShielded(target), settings.read()]).toEqual([false, NO_ITEMS]);
    });
});

test('without permission a shield is stored but not enforced', () => {
    const settings = createSettings({ appTokens: [APP.app] }, false);
    expect([settings.isShielded(APP), settings.read().appTokens]).toEqual([false, [APP.app]]);
});

test('the look of a category shield gets the app token and the category token', () => {
    const settings = createSettings({ categoryTokens: ['item1'] });
    expect(settings.tokensForLook(APP)).toEqual({ ...NO_ITEMS, appTokens: [APP.app], categoryTokens: ['item1'] });
});

test('a tap on a category shield gets only the category token', () => {
    const settings = createSettings({ categoryTokens: ['item1'] });
    expect(settings.tokensForTap(APP)).toEqual({ ...NO_ITEMS, categoryTokens: ['item1'] });
});

test('a tap on an app that is also shielded by name gets only the app token', () => {
    const settings = createSettings({ appTokens: [APP.app], categoryTokens: ['item1'] });
    expect(settings.tokensForTap(APP)).toEqual({ ...NO_ITEMS, appTokens: [APP.app] });
});

test('shields do not follow the schedules unless the monitor extension writes them', async () => {
    const { phone, shieldedApps } = await install({ Work: {} }, { now: at('Mon 08:00'), onCallback: jest.fn() });
    await phone.stayAwakeUntil(at('Mon 12:00'));
    expect(shieldedApps()).toEqual([]);
});
