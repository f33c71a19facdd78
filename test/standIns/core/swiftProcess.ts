import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSwiftProgram } from './swiftBuild';

const NEWLINE = 0x0a;

// Node's own pipes to a child can't be read synchronously. Named ones can.
const openPipe = (path: string) => {
    execFileSync('mkfifo', [path]);
    // Opening either end alone would wait for the other.
    const both = fs.openSync(path, 'r+');
    const ends = { reading: fs.openSync(path, 'r'), writing: fs.openSync(path, 'w') };
    fs.closeSync(both);
    return ends;
};

/** Starts a harness program that answers each JSON line with one of its own. */
export const startSwiftProcess = async (name: string) => {
    const { args, cwd } = buildSwiftProgram(name);
    const folder = fs.mkdtempSync(join(tmpdir(), 'stillhour-'));
    const input = openPipe(join(folder, 'input'));
    const output = openPipe(join(folder, 'output'));
    const stdio = [input.reading, output.writing, fs.openSync(join(folder, 'errors'), 'w')];
    const errors = fs.openSync(join(folder, 'errors'), 'r');
    fs.rmSync(folder, { recursive: true });

    const child = spawn('swift', args, { cwd, stdio });
    stdio.forEach(descriptor => fs.closeSync(descriptor));
    await once(child, 'spawn');
    const exited = once(child, 'exit');
    const stopped = () => new Error(`${name} stopped:\n${fs.readFileSync(errors, 'utf8')}`);

    const buffer = Buffer.alloc(65_536);
    let failure: Error | undefined;
    const readLine = (): string => {
        let line = Buffer.alloc(0);
        while (line[line.length - 1] !== NEWLINE) {
            const length = fs.readSync(output.reading, buffer);
            if (length === 0) {
                failure = stopped();
                throw failure;
            }
            line = Buffer.concat([line, buffer.subarray(0, length)]);
        }
        return line.toString();
    };

    return {
        exchange(message: object): unknown {
            try {
                fs.writeFileSync(input.writing, `${JSON.stringify(message)}\n`);
            } catch {
                failure ??= stopped();
                throw failure;
            }
            return JSON.parse(readLine());
        },

        async close(): Promise<void> {
            fs.closeSync(input.writing);
            const [status] = await exited;
            if (status !== 0) {
                failure ??= stopped();
            }
            [output.reading, errors].forEach(descriptor => fs.closeSync(descriptor));
            if (failure) {
                throw failure;
            }
        },
    };
};
