import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readScenario } from './files';
import { playScenario } from './play';

const main = async () => {
    const { values, positionals: files } = parseArgs({
        options: { swift: { type: 'boolean' } },
        allowPositionals: true,
    });
    if (files.length === 0) {
        throw new Error('Usage: npm run -s scenario -- [--swift] FILE...');
    }
    const swift = values.swift ? await (await import('../standIns/core/swift')).startSwiftCore() : undefined;

    // npm runs scripts from the project's root, and notes where it was called from.
    const play = async (file: string) =>
        playScenario(readScenario(resolve(process.env.INIT_CWD ?? '', file)), swift?.createCore);
    for (const file of files) {
        const { observed, failures } = await play(file).catch(error => ({ observed: [], failures: [error.message] }));
        process.stdout.write(`${JSON.stringify({ file, observed, failures })}\n`);
        if (failures.length > 0) {
            process.exitCode = 1;
        }
    }
    await swift?.close();
};

main().catch(error => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 2;
});
