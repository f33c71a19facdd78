import { at, DAY, hours, MINUTE, tokens } from '../rules/samples';
import { createPhone, freshPhoneState } from './phone';

const WORK_HOURS = hours('09:00-18:00');

/** A phone with a "work" monitor, on Monday at 08:00. `callbacks` logs each delivery as "09:00:00 work start". */
const createMonitoredPhone = async () => {
    const callbacks: string[] = [];
    const state = freshPhoneState(at('Mon 08:00'), 'UTC');
    const phone = createPhone(state, {
        onCallback({ name, kind }) {
            callbacks.push(`${new Date(state.clock.now).toISOString().slice(11, 19)} ${name} ${kind}`);
        },
    });
    await phone.setAuthorization('approved');
    phone.center.start('work', WORK_HOURS);
    return { phone, center: phone.center, callbacks };
};

describe('starting a monitor', () => {
    test('a 21st is refused', async () => {
        const { center } = await createMonitoredPhone();
        tokens('monitor', 19).forEach(name => center.start(name, WORK_HOURS));
        expect(() => center.start('extra', WORK_HOURS)).toThrow('tooMany');
    });

    test('one of 20 can be replaced under its name', async () => {
        const { center } = await createMonitoredPhone();
        tokens('monitor', 19).forEach(name => center.start(name, WORK_HOURS));
        center.start('work', hours('10:00-11:00'));
        expect(center.list().work).toEqual(hours('10:00-11:00'));
    });

    test.each([
        ['a daily interval of 14 minutes', hours('09:00-09:14')],
        ['a daily interval of 10 minutes over midnight', hours('23:55-00:05')],
        ['a one-shot a second under 15 minutes', { startsAt: at('Mon 09:00'), endsAt: at('Mon 09:14:59') }],
        ['a one-shot of more than a week', { startsAt: at('Mon 09:00'), endsAt: at('Mon 09:01') + 7 * DAY }],
    ])('%s is refused', async (_, interval) => {
        const { center } = await createMonitoredPhone();
        expect(() => center.start('extra', interval)).toThrow('badInterval');
    });

    test('exactly 15 minutes is accepted', async () => {
        const { center } = await createMonitoredPhone();
        center.start('extra', hours('09:00-09:15'));
        expect(center.list()).toHaveProperty('extra');
    });

    test('it is refused without permission', async () => {
        const { phone, center } = await createMonitoredPhone();
        await phone.setAuthorization('denied');
        expect(() => center.start('extra', WORK_HOURS)).toThrow('unauthorized');
    });
});

describe('delivery', () => {
    test('a phone in use gets each callback at its own time', async () => {
        const { phone, callbacks } = await createMonitoredPhone();
        await phone.stayAwakeUntil(at('Tue 10:00'));
        expect(callbacks).toEqual(['09:00:00 work start', '18:00:00 work end', '09:00:00 work start']);
    });

    test('a sleeping phone gets each callback at its next use', async () => {
        const { phone, callbacks } = await createMonitoredPhone();
        await phone.sleepUntil(at('Mon 11:20'));
        await phone.sleepUntil(at('Mon 21:40'));
        expect(callbacks).toEqual(['11:20:00 work start', '21:40:00 work end']);
    });

    test('an interval that is slept through gives no callback', async () => {
        const { phone, callbacks } = await createMonitoredPhone();
        await phone.sleepUntil(at('Mon 19:00'));
        expect(callbacks).toEqual([]);
    });

    test('a backdated one-shot starts at once and never repeats', async () => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        center.start('work', { startsAt: at('Mon 07:44'), endsAt: at('Mon 08:05') });
        await phone.stayAwakeUntil(at('Wed 12:00'));
        expect(callbacks).toEqual(['08:00:00 work start', '08:05:00 work end']);
    });
});

describe('stopping', () => {
    test('a running monitor fires its end when it is stopped', async () => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        await phone.stayAwakeUntil(at('Mon 10:00'));
        center.stop(['work']);
        await phone.stayAwakeUntil(at('Tue 10:00'));
        expect(callbacks).toEqual(['09:00:00 work start', '10:00:00 work end']);
    });

    test('a running monitor fires its end when it is replaced', async () => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        await phone.stayAwakeUntil(at('Mon 10:00'));
        center.start('work', WORK_HOURS);
        await phone.stayAwakeUntil(at('Mon 11:00'));
        expect(callbacks).toEqual(['09:00:00 work start', '10:00:00 work end', '10:00:00 work start']);
    });

    test('an idle monitor fires nothing', async () => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        center.stop(['work']);
        await phone.stayAwakeUntil(at('Mon 19:00'));
        expect(callbacks).toEqual([]);
    });

    test.each([
        ['a list of names stops only those', ['work'], ['night']],
        ['an empty list stops every monitor', [], []],
    ])('%s', async (_, names, expected) => {
        const { center } = await createMonitoredPhone();
        center.start('night', hours('22:00-06:00'));
        center.stop(names);
        expect(Object.keys(center.list())).toEqual(expected);
    });
});

describe('injected faults', () => {
    test('the next callbacks are lost, and their monitor stays listed', async () => {
        const { phone, callbacks } = await createMonitoredPhone();
        phone.state.center.callbacksToLose = 3;
        await phone.stayAwakeUntil(at('Tue 19:00'));
        expect(callbacks).toEqual(['18:00:00 work end']);
    });

    test.each([
        ['lost', { deliveries: () => [] }, []],
        ['repeated', { deliveries: () => [0, 0] }, ['09:00:00 work start', '09:00:00 work start']],
        ['delayed', { deliveries: () => [90_000] }, ['09:01:30 work start']],
        ['sent seconds early', { earlyMs: 4000 }, ['08:59:56 work start']],
    ])('a callback can be %s', async (_, faults, expected) => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        Object.assign(center.mischief, faults);
        await phone.stayAwakeUntil(at('Mon 10:00'));
        expect(callbacks).toEqual(expected);
    });

    test('an end can arrive before its start', async () => {
        const { phone, center, callbacks } = await createMonitoredPhone();
        center.start('work', hours('09:00-09:15'));
        center.mischief.deliveries = ({ kind }) => [kind === 'start' ? 20 * MINUTE : 0];
        await phone.stayAwakeUntil(at('Mon 10:00'));
        expect(callbacks).toEqual(['09:15:00 work end', '09:20:00 work start']);
    });
});
