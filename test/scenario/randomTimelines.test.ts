import { range } from '../rules/samples';
import { launch } from '../services/rig';
import { withExpectations } from './oracle/expectations';
import { playScenario } from './play';
import { LATEST_CALLBACK_MS, randomMischief, randomTimeline } from './randomTimeline';

const SEEDS = range(40);

const expected = (seed: number, lateByMs = 0) => withExpectations(randomTimeline(seed, 'mended'), lateByMs);

test.each(SEEDS)('timeline %i goes as the oracle says', async seed => {
    expect((await playScenario(expected(seed))).failures).toEqual([]);
});

test.each(range(20).map(index => SEEDS.length + index))(
    'timeline %i goes as the oracle says with callbacks early, late, repeated and reordered',
    async seed => {
        const { failures } = await playScenario(expected(seed, LATEST_CALLBACK_MS), undefined, randomMischief(seed));
        expect(failures).toEqual([]);
    },
);

test('the timelines reach every result, card and kind of shield', () => {
    const seen = JSON.stringify(SEEDS.flatMap(seed => expected(seed).steps.map(step => step.expect)));
    const results = ['ok', 'invalid', 'strict', 'paywall', 'limit'];
    const cards = ['shielding', 'next', 'off', 'mismatch', 'notRegistered', 'shieldMissing', 'unexpectedShield'];
    const shields = ['"granted":true', '"offersBreak":true', '"offersBreak":false'];
    const wanted = [...[...results, ...cards].map(word => `"${word}"`), ...shields];
    expect(wanted.filter(text => !seen.includes(text))).toEqual([]);
});

test.each(range(20))(
    'after timeline %i with lost callbacks and other faults, Repair leaves no mismatch',
    async seed => {
        const timeline = randomTimeline(seed, 'lasting');
        const steps = timeline.steps.filter(step => step.do !== 'corruptStore');
        const { phone } = await playScenario({ ...timeline, steps }, undefined, randomMischief(seed));
        phone.state.center.refusing = false;
        await phone.setAuthorization('approved');
        const { app } = await launch(phone);
        expect(await app.repair()).toBe(true);
    },
);

describe('the timelines that are compared with Swift', () => {
    const steps = SEEDS.flatMap(seed => randomTimeline(seed, 'lasting').steps);

    test.each(['startNow', 'stopNow', 'pause', 'resume', 'endBreak', 'refund', 'removeAll', 'sleep'])(
        'include %s',
        action => {
            expect(steps.some(step => step.do === action)).toBe(true);
        },
    );

    test.each(['allDay', 'breakGapMinutes', 'strict'])('save schedules with %s', field => {
        expect(steps.some(step => step.do === 'save' && step.schedule[field])).toBe(true);
    });

    test('lose callbacks', () => {
        expect(steps.some(step => step.do === 'loseCallbacks' && step.count > 0)).toBe(true);
    });
});

test('the oracle notices when no callback arrives', async () => {
    const plays = range(4).map(seed => playScenario(expected(seed), undefined, { deliveries: () => [] }));
    expect((await Promise.all(plays)).flatMap(({ failures }) => failures)).not.toEqual([]);
});
