import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseScenario, type Scenario } from './format';

const FOLDER = join(__dirname, '../scenarios');

export const SCENARIO_FILES = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.json'))
    .map(name => ({ name, path: join(FOLDER, name) }));

// The decoder drops a byte-order mark, which JSON.parse would refuse.
export const readScenario = (path: string): Scenario =>
    parseScenario(JSON.parse(new TextDecoder().decode(readFileSync(path))));
