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

test.each([
    [{ at: 'Monday' }, 'steps.0.at: expected an ISO date and time'],
    [{ at: '2027-02-01T10:00:00' }, 'steps.0.at: expected an ISO date and time with a UTC offset'],
    [{ do: 'dance' }, /^steps\.0\.do: .*"dance"/],
    [{ do: 'delete' }, 'steps.0.name: '],
    [{ do: 'open' }, 'steps.0: expected exactly one of "app" and "site"'],
    [{ do: 'zone', zone: 'Mars/Olympus' }, 'steps.0.zone: "Mars/Olympus" is not an IANA time zone'],
    [{ do: 'loseCallbacks', count: -1 }, 'steps.0.count: '],
])('a step with %j is refused with its path', (fields, message) => {
    const steps = [{ at: '2027-02-01T10:00:00Z', do: 'home', ...fields }];
    expect(() => parseScenario({ zone: 'UTC', steps })).toThrow(message);
});

test('a timeline that goes back in time is refused', () => {
    const steps = ['10:00', '09:00'].map(time => ({ at: `2027-02-01T${time}:00Z`, do: 'home' }));
    expect(() => parseScenario({ zone: 'UTC', steps })).toThrow('steps.1: "at" goes back in time');
});
