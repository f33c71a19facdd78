import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '../..');
const AT = '2027-02-01T10:00:00Z';

let directory: string;

const writeScenario = (file: string, steps: object[]) =>
    writeFileSync(
        join(directory, file),
        JSON.stringify({ zone: 'UTC', steps: steps.map(step => ({ at: AT, ...step })) }),
    );

/** Runs `npm run -s scenario` from a directory outside the project. */
const runCli = (...args: string[]) => {
    const npmArgs = ['--prefix', PROJECT_ROOT, 'run', '-s', 'scenario', '--', ...args];
    const { status, stdout, stderr } = spawnSync('npm', npmArgs, { cwd: directory, encoding: 'utf8' });
    const lines = stdout.split('\n').slice(0, -1);
    return { status, stderr, results: lines.map(line => JSON.parse(line)) };
};

beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), 'scenario cli '));
    writeScenario('passing.json', [
        { do: 'save', schedule: { name: 'Work', startMin: 540, endMin: 1080, appTokens: ['a'] } },
        { do: 'repair' },
        { do: 'open', app: 'a', expect: { shielded: true } },
    ]);
    writeScenario('failing.json', [{ do: 'open', app: 'a', expect: { shielded: true } }]);
    writeFileSync(join(directory, 'truncated.json'), '{"zone": ');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('a passing file prints one JSON line with an observation per step, and exits 0', () => {
    const { status, results } = runCli('passing.json');
    const shield = { shielded: true, name: 'Work', ends: '18:00', breaksLeft: 3, offersBreak: true };
    expect(results).toEqual([{ file: 'passing.json', observed: [{ result: 'ok' }, {}, shield], failures: [] }]);
    expect(status).toBe(0);
});

test('each file starts from a fresh install, and a differing expectation exits 1', () => {
    expect(runCli('passing.json', 'failing.json')).toMatchObject({
        status: 1,
        results: [{ failures: [] }, { observed: [{ shielded: false }], failures: [expect.stringContaining('Step 1')] }],
    });
});

test('a missing or malformed file is reported on its own line, and later files still play', () => {
    expect(runCli('missing.json', 'truncated.json', 'passing.json')).toMatchObject({
        status: 1,
        results: [
            { file: 'missing.json', failures: [expect.stringContaining('no such file')] },
            { file: 'truncated.json', failures: [expect.stringContaining('JSON')] },
            { file: 'passing.json', failures: [] },
        ],
    });
});

test('with no files it prints the usage and exits 2', () => {
    expect(runCli()).toEqual({ status: 2, stderr: expect.stringContaining('Usage:'), results: [] });
});
