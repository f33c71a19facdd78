import { deepStrictEqual } from 'node:assert';
import { STORE_KEYS } from '../../src/constants/storeKeys';
import { range } from '../rules/samples';
import type { CoreFactory } from '../standIns/core/contract';
import { createImitationCore } from '../standIns/core/imitation';
import { decodeLedger } from '../standIns/core/stored';
import { startSwiftCore } from '../standIns/core/swift';
import { readScenario, SCENARIO_FILES } from './files';
import { playScenario } from './play';
import { randomMischief, randomTimeline } from './randomTimeline';

const TIMELINES = 500;

const outcomeOf = async (seed: number, createCore: CoreFactory) => {
    const mischief = seed % 2 === 1 ? randomMischief(seed) : undefined;
    const { observed, phone } = await playScenario(randomTimeline(seed, 'lasting'), createCore, mischief);
    return {
        observed: observed.map((seen, index) => `Step ${index + 1}: ${JSON.stringify(seen)}`),
        monitors: phone.center.list(),
        shields: phone.settings.read(),
        // Each play draws its own schedule ids.
        ledger: decodeLedger(phone.store.read(STORE_KEYS.ledger))?.map(record => ({ ...record, scheduleId: '' })),
    };
};

const main = async () => {
    const swift = await startSwiftCore();
    const counts = { passed: 0, failed: 0 };
    const check = (name: string, fromSwift: unknown, wanted: unknown) => {
        try {
            deepStrictEqual(fromSwift, wanted);
            counts.passed += 1;
        } catch (error) {
            counts.failed += 1;
            process.stdout.write(`${name}: ${(error as Error).message}\n`);
        }
    };

    for (const { name, path } of SCENARIO_FILES) {
        check(name, (await playScenario(readScenario(path), swift.createCore)).failures, []);
    }
    for (const seed of range(TIMELINES)) {
        check(`Seed ${seed}`, await outcomeOf(seed, swift.createCore), await outcomeOf(seed, createImitationCore));
    }
    await swift.close();
    process.stdout.write(`${counts.passed} passed, ${counts.failed} failed\n`);
    process.exitCode = counts.failed > 0 ? 1 : 0;
};

main();
