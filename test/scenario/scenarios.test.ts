import { readScenario, SCENARIO_FILES } from './files';
import { parseScenario } from './format';
import { playScenario } from './play';

test.each(SCENARIO_FILES)('$name', async ({ path }) => {
    expect((await playScenario(readScenario(path))).failures).toEqual([]);
});

test('a wrong expectation is reported by its step', async () => {
    const steps = [{ at: '2027-02-01T10:00:00Z', do: 'open', app: 'a', expect: { shielded: true } }];
    const { failures } = await playScenario(parseScenario({ zone: 'UTC', steps }));
    expect(failures).toEqual(['Step 1 (open): shielded is false, not true']);
});

test('a timeline that goes back in time is refused', () => {
    const steps = ['10:00', '09:00'].map(time => ({ at: `2027-02-01T${time}:00Z`, do: 'home' }));
    expect(() => parseScenario({ zone: 'UTC', steps })).toThrow('steps.1: "at" goes back in time');
});
