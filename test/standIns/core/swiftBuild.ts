import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const HARNESS = resolve(__dirname, '../../swift');

/** Builds one of the harness's programs for release, and says how `swift` runs it. */
export const buildSwiftProgram = (name: string): { args: string[]; cwd: string } => {
    const build = spawnSync('swift', ['build', '-c', 'release', '--product', name], { cwd: HARNESS, encoding: 'utf8' });
    if (build.error) {
        throw new Error(`Could not run swift (${build.error.message}). Put Swift 6 or later on your PATH.`);
    }
    if (build.status !== 0) {
        throw new Error(`Swift could not build ${name}:\n${build.stdout}${build.stderr}`);
    }
    return { args: ['run', '-c', 'release', '--skip-build', name], cwd: HARNESS };
};
