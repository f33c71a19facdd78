import { at, hours, localAt } from '../rules/samples';
import { install } from './rig';

const takeBreak = async (phone, time) => {
    await phone.stayAwakeUntil(at(time));
    await phone.tapPrimary({ app: 'a' });
    await phone.bringAppForward();
};

test('on a break the card reads as next at its end, or at the next window if that ends first', async () => {
    const { phone, card, shown } = await install({ Work: {} });
    await takeBreak(phone, 'Mon 10:00');
    expect(card('Work')).toMatchObject({ state: 'next', nextAt: localAt('Mon 10:05'), mismatches: [] });
    expect(shown().overview).toMatchObject({ shieldingUntil: null, breaksLeft: { fewest: 2, most: 2 } });
    await takeBreak(phone, 'Mon 17:58');
    expect(card('Work').nextAt).toBe(localAt('Tue 09:00'));
});

test('the history counts each break on the day that it began, for seven days', async () => {
    const { phone, card } = await install({ Work: { allDay: true } });
    for (const time of ['Mon 10:00', 'Mon 23:58', 'Wed 00:00', 'Sun 08:00', 'Sun 09:00', 'Sun 10:00', 'Sun 11:00']) {
        await takeBreak(phone, time);
    }
    expect(card('Work')).toMatchObject({ breakHistory: [2, 0, 1, 0, 0, 0, 3], breaksLeft: 0 });
    await phone.stayAwakeUntil(at('Sun 24:00'));
    expect(card('Work')).toMatchObject({ breakHistory: [0, 1, 0, 0, 0, 3, 0], breaksLeft: 3 });
});

describe('today in the history', () => {
    test('keeps its breaks when the schedule turns strict, and counts no refused tap', async () => {
        const { phone, save, card } = await install({ Work: {} });
        await takeBreak(phone, 'Mon 10:00');
        await save('Work', { strict: true });
        await takeBreak(phone, 'Mon 11:00');
        expect(card('Work').breakHistory.at(-1)).toBe(1);
    });

    test('counts a break on each overlapping schedule that held the app', async () => {
        const { phone, shown } = await install({ Work: {}, Study: {}, Other: { appTokens: ['b'] } });
        await takeBreak(phone, 'Mon 10:00');
        expect(shown().cards.map(({ breakHistory }) => breakHistory.at(-1))).toEqual([1, 1, 0]);
    });

    test('survives a refund, past the free three and on a schedule that is turned off', async () => {
        const { phone, shown } = await install({ Work: { breaksPerDay: 10 }, Study: { breaksPerDay: 10 } });
        for (const time of ['Mon 10:00', 'Mon 11:00', 'Mon 12:00', 'Mon 13:00']) {
            await takeBreak(phone, time);
        }
        await phone.billing.refund();
        expect(shown().cards.map(({ breakHistory }) => breakHistory.at(-1))).toEqual([4, 4]);
    });

    test('is reset by Remove all, even for a schedule saved again under the same id', async () => {
        const { phone, app, save, card } = await install({ Work: {} });
        await takeBreak(phone, 'Mon 10:00');
        await app.removeAll();
        await save('Work');
        expect(card('Work').breakHistory.at(-1)).toBe(0);
    });
});

test('edits and toggles neither reset the count nor move the end of a break', async () => {
    const { phone, app, save, card } = await install({ Work: {} });
    await takeBreak(phone, 'Mon 10:00');
    await save('Work', { breakMinutes: 30, ...hours('08:00-17:00') });
    await app.setEnabled('Work', false);
    await app.setEnabled('Work', true);
    expect(card('Work')).toMatchObject({ breaksLeft: 2, runningBreak: { until: at('Mon 10:05') }, mismatches: [] });
});

test('setting the clock back does not stretch a break', async () => {
    const { phone, shieldedApps, card } = await install({ Work: {} });
    await takeBreak(phone, 'Mon 12:00');
    await phone.setClock({ now: at('Mon 11:00') });
    expect([shieldedApps(), card('Work').state, card('Work').breaksLeft]).toEqual([['a'], 'shielding', 2]);
});

test('flying back over the date line refills nothing', async () => {
    const { phone, card } = await install({ Work: { allDay: true } });
    await takeBreak(phone, 'Mon 22:00');
    await takeBreak(phone, 'Mon 23:00');
    await takeBreak(phone, 'Tue 01:00');
    await phone.setClock({ zone: 'Pacific/Pago_Pago' });
    expect(card('Work').breaksLeft).toBe(1);
});
