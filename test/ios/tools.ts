import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../project/tree';

/** What the command printed. Throws, with its complaints, if it fails or is not installed. */
export const run = (command: string, args: string[], input?: string): string => {
    // Jest sets NODE_ENV to "test", which a release build must not inherit.
    const env = { ...process.env, NODE_ENV: undefined };
    const { error, status, stdout, stderr } = spawnSync(command, args, { cwd: ROOT, env, input, encoding: 'utf8' });
    if (status !== 0) {
        throw error ?? new Error(`${command} failed:\n${stdout}${stderr}`);
    }
    return stdout;
};

export const emptyBuildFolder = (name: string): string => {
    const folder = path.join(ROOT, 'build', name);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    return folder;
};
