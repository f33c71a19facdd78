import { at, hours, localAt } from '../rules/samples';
import { failing, install, launch, OK, relaunch } from './rig';

const FULL = { appTokens: [...'dcba'], categoryTokens: ['games'], webDomainTokens: ['news'], breaksPerDay: 9 };

test.each(['cancelled', 'pending', 'unavailable', 'failed'])('a %s purchase unlocks nothing', async outcome => {
    const { phone, app, shown } = await install({}, { pro: false });
    phone.state.billing.outcome = outcome;
    expect([await app.buy(), shown().pro]).toEqual([outcome, false]);
});

test('a purchase approved later unlocks Pro with the app open', async () => {
    const { phone, shown } = await install({}, { pro: false });
    await phone.billing.approve();
    expect(shown().pro).toBe(true);
});

test('Restore finds nothing before a purchase, and finds it after a reinstall', async () => {
    const { phone, app } = await install({}, { pro: false });
    expect([await app.restore(), await app.buy()]).toEqual(['nothingFound', 'purchased']);
    app.stop();
    await phone.reinstall();
    const fresh = await launch(phone);
    expect([fresh.shown().pro, await fresh.app.restore(), fresh.shown().pro]).toEqual([false, 'purchased', true]);
});

test('an empty history or a store that throws never ends Pro', async () => {
    const session = await install();
    Object.assign(session.phone.state.billing, { account: 'unknown', history: 'unknown' });
    expect(await session.app.restore()).toBe('nothingFound');
    const billing = { getPrice: failing, buy: failing, restore: failing, readOwnership: failing };
    const { app, shown } = await relaunch(await relaunch(session), { billing });
    expect([await app.getPrice(), await app.buy(), await app.restore()]).toEqual([null, 'failed', 'failed']);
    expect(shown().pro).toBe(true);
});

describe('after a refund', () => {
    const refunded = async schedules => {
        const session = await install(schedules);
        await session.phone.billing.refund();
        return session;
    };

    test('the oldest schedule applies its first three apps and says what is not applied', async () => {
        const { phone, card, states } = await refunded({ Work: FULL, Other: { appTokens: ['o'] } });
        expect(phone.settings.read()).toEqual({ appTokens: [...'dcb'], categoryTokens: [], webDomainTokens: [] });
        expect(states()).toEqual({ Work: 'shielding', Other: 'off' });
        const notApplied = ['apps', 'categories', 'sites', 'breakRule'];
        expect(card('Work')).toMatchObject({ breaksLeft: 3, notApplied, schedule: FULL });
    });

    test('buying again restores the kept items, and disabled schedules stay off', async () => {
        const { app, card, shieldedApps } = await refunded({ Work: FULL, Other: { appTokens: ['o'] } });
        await app.buy();
        expect([shieldedApps(), card('Work').breaksLeft, card('Other').state]).toEqual([[...'abcd'], 9, 'off']);
    });

    test('only an edit that adds Pro items meets the Paywall', async () => {
        const { app, save } = await refunded({ Work: FULL, Other: {} });
        expect(await save('Work', { name: 'Job', ...hours('08:00-12:00') })).toEqual(OK);
        expect(await save('Work', { appTokens: [...'dcbae'] })).toEqual({ kind: 'paywall', feature: 'apps' });
        expect(await save('Work', { breaksPerDay: 8 })).toEqual({ kind: 'paywall', feature: 'breakRule' });
        expect(await app.setEnabled('Other', true)).toEqual({ kind: 'paywall', feature: 'schedules' });
    });

    test('a schedule with nothing left to apply is neither shielding nor a mismatch', async () => {
        const { card, shown } = await refunded({ Work: { ...FULL, appTokens: [] } });
        expect([card('Work').state, card('Work').nextAt, shown().status.mismatches]).toEqual(['next', null, []]);
    });

    test('a running strict window keeps its items and its lock to its end, and can’t be extended', async () => {
        const { phone, app, save, shieldedApps } = await refunded({ Work: { ...FULL, strict: true } });
        await save('Work', hours('09:00-20:00'));
        const locked = { kind: 'strict', until: localAt('Mon 18:00') };
        expect([await app.startNow('Work', 480), await app.remove('Work')]).toEqual([locked, locked]);
        app.stop();
        await phone.stayAwakeUntil(at('Mon 17:59'));
        expect(shieldedApps()).toEqual([...'abcd']);
        await phone.stayAwakeUntil(at('Mon 18:00'));
        expect(shieldedApps()).toEqual([...'bcd']);
    });

    test('the notice waits until it has been seen, and comes again with another refund', async () => {
        const second = await relaunch(await refunded({}));
        expect(second.shown().refundNotice).toBe(true);
        await second.app.dismissRefundNotice();
        const { phone, app, shown } = await relaunch(second);
        expect(shown().refundNotice).toBe(false);
        await app.buy();
        await phone.billing.refund();
        expect(shown().refundNotice).toBe(true);
    });
});
