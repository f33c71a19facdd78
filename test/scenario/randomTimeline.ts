import { DAY, EVERY_DAY, MINUTE, range, tokens } from '../rules/samples';
import type { Mischief } from '../standIns/monitorCenter';
import { offsetIn } from '../standIns/zones';
import { createDice, type Dice } from './dice';
import type { Scenario, Step } from './format';

/** Steps fall on this grid, so the few seconds that the extensions look ahead never decide one. */
export const TICK_MS = 10_000;

/** A zone, and a day that the timeline runs over. On most of these days that zone's clocks change. */
const SETTINGS = [
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['Europe/London', '2027-03-28'],
    ['Europe/Berlin', '2027-10-31'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Asia/Kathmandu', '2028-02-29'],
    ['Pacific/Kiritimati', '2028-01-01'],
    ['Pacific/Pago_Pago', '2027-06-15'],
];

const APPS = ['a', 'b', 'c', 'd', 'e'];
const SITES = ['news', 'shop'];
const CATEGORIES = { social: ['a', 'f', 'news'], games: ['b', 'c'] };
const TARGETS = [...[...APPS, 'f'].map(app => ({ app })), ...SITES.map(site => ({ site }))];
const INVALID_FIELDS = [{ days: [] }, { startMin: 600, endMin: 600 }, { endMin: 601 }, { breaksPerDay: 11 }];

/** So that steps in a row meet on one schedule or app. */
const oftenTheSame = <T>(dice: Dice, choices: T[]) => {
    let choice = choices[0];
    return () => (choice = dice.chance(0.5) ? choice : dice.oneOf(choices));
};

const randomFields = (dice: Dice, times: number[], proItems: boolean) => ({
    days: dice.someOf(EVERY_DAY, 0.75),
    startMin: dice.oneOf(times),
    endMin: dice.oneOf(times),
    allDay: dice.chance(0.12),
    enabled: dice.chance(0.85),
    appTokens: dice.someOf(APPS, 0.55),
    ...(proItems && {
        categoryTokens: dice.someOf(Object.keys(CATEGORIES), 0.2),
        webDomainTokens: dice.someOf(SITES, 0.25),
        strict: dice.chance(0.25),
        breaksPerDay: dice.oneOf([0, 1, 2, 3, 3, 10, 10]),
        breakMinutes: dice.oneOf([1, 5, 5, 14, 30]),
        breakGapMinutes: dice.oneOf([0, 0, 0, 1, 15, 60]),
    }),
    ...(dice.chance(0.05) && dice.oneOf(INVALID_FIELDS)),
});

/** Few enough to stay under the cap on distinct times, and some only five minutes apart. */
const randomTimes = (dice: Dice, count: number): number[] =>
    range(count).flatMap(() => {
        const time = dice.between(0, dice.chance(0.2) ? 36 : 286) * 5;
        return dice.chance(0.3) ? [time, time + 5] : [time];
    });

/**
 * About a week of everything that a person and iOS can do. A `mended` fault is looked at and put right within the same
 * instant. A `lasting` one is left to chance, and may be a lost callback.
 */
export const randomTimeline = (seed: number, faults: 'mended' | 'lasting', length = 160): Scenario => {
    const dice = createDice(seed);
    const [firstZone, date] = dice.oneOf(SETTINGS);
    const startsWithPro = dice.chance(0.8);
    // More windows than there are monitors, so that they have to be packed.
    const crowded = startsWithPro && dice.chance(0.15);
    const names = crowded ? tokens('Plan ', 30) : ['Work', 'Sleep 😴', '{n} %@', 'Café'].slice(dice.between(0, 3));
    const times = randomTimes(dice, crowded ? 15 : 6);
    let [zone, pro] = [firstZone, startsWithPro];
    let now = Date.parse(date) - dice.between(1440, 4 * 1440) * MINUTE;

    const anyName = oftenTheSame(dice, names);
    const target = oftenTheSame(dice, TARGETS);
    const named = (action: string, fields = {}) => ({ do: action, name: anyName(), ...fields });
    const save = (name: string, share: number) => {
        const fields = Object.entries(randomFields(dice, times, pro || dice.chance(0.15)));
        return { do: 'save', schedule: { name, ...Object.fromEntries(dice.someOf(fields, share)) } };
    };
    const dateIn = (days: number) => new Date(now + offsetIn(zone, now) * MINUTE + days * DAY).toJSON().slice(0, 10);
    const plain = (...actions: string[]) => actions.map(action => ({ do: action }));
    const systemFault = () => dice.oneOf([...plain('dropMonitors', 'dropShields'), { do: 'strayShield', app: 'z' }]);
    const refusing = (on: boolean) => ({ do: 'refuseMonitors', on });
    const startOver = () => [{ do: 'removeAll' }, ...names.slice(0, 4).map(name => save(name, 1))];
    const changeTier = () => {
        pro = dice.chance(0.7);
        return plain(pro ? 'buy' : 'refund');
    };

    const moves: [weight: number, steps: () => object | object[]][] = [
        [90, () => ({ do: 'open', ...target() })],
        [60, () => ({ do: 'break', ...target() })],
        [20, () => plain('home')],
        [12, () => plain('sleep')],
        [12, () => save(anyName(), 1)],
        [24, () => save(anyName(), 0.2)],
        [18, () => named('startNow', { minutes: dice.oneOf([14, 15, 15, 20, 60, 60, 137, 480, 480, 481]) })],
        [7, () => named('pause', { through: dateIn(dice.oneOf([-1, 0, 0, 1])) })],
        [16, () => named(dice.oneOf(['stopNow', 'resume', 'endBreak']))],
        [2, () => named('delete')],
        [3, () => ({ do: 'zone', zone: (zone = dice.oneOf(SETTINGS)[0]) })],
        [9, changeTier],
        [10, () => plain(dice.chance(0.12) ? 'deny' : 'grant')],
        [3, () => plain(dice.oneOf(['repair', 'restore']))],
        [1, () => (dice.chance(0.5) ? startOver() : [...plain('corruptStore', 'home'), ...startOver()])],
    ];
    if (faults === 'mended') {
        moves.push(
            [4, () => [...plain('home'), systemFault(), ...plain('home', 'repair')]],
            [1, () => [refusing(true), save(anyName(), 0.5), refusing(false), ...plain('repair')]],
        );
    } else {
        moves.push(
            [6, () => (dice.chance(0.03) ? plain('corruptStore') : systemFault())],
            [8, () => refusing(dice.chance(0.2))],
            [6, () => ({ do: 'loseCallbacks', count: dice.oneOf([0, 1, 2, 5, 40]) })],
        );
    }
    const weighted = moves.flatMap(([weight, move]) => range(weight).map(() => move));

    const untilNearAnEdge = () => {
        const local = now + offsetIn(zone, now) * MINUTE;
        const wait = Math.min(...[0, ...times].map(time => DAY - ((local - time * MINUTE) % DAY)));
        return Math.max(0, wait + dice.oneOf([0, 0, 0, -TICK_MS, 3 * TICK_MS, -2 * MINUTE, MINUTE]));
    };
    const shortWait = () => dice.oneOf([0, dice.between(1, 12) * TICK_MS, dice.oneOf([1, 4, 5, 5, 15, 30]) * MINUTE]);
    const longWait = () => (dice.chance(0.7) ? untilNearAnEdge() : dice.between(1, 600) * MINUTE);

    const steps = names.map(name => ({ at: now, ...save(name, 1) })) as Step[];
    while (steps.length < length) {
        const wait = dice.chance(0.2) ? longWait() : shortWait();
        now += steps.at(-1)?.do === 'sleep' ? dice.between(1, 1600) * MINUTE : wait;
        steps.push(...[dice.oneOf(weighted)()].flat().map(step => ({ at: now, ...step }) as Step));
    }
    return { title: `Seed ${seed}`, zone: firstZone, pro: startsWithPro, categories: CATEGORIES, steps };
};

export const LATEST_CALLBACK_MS = 2 * TICK_MS;

/** Callbacks that come up to three times, seconds early or late, and so in any order. None is lost. */
export const randomMischief = (seed: number): Mischief => {
    const dice = createDice(seed);
    return {
        earlyMs: dice.between(0, 5000),
        deliveries: () => range(dice.between(1, 3)).map(() => dice.oneOf([0, dice.between(0, LATEST_CALLBACK_MS)])),
    };
};
