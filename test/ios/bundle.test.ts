import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../project/tree';
import { emptyBuildFolder, run } from './tools';

const MOST_BYTECODE_BYTES = 4_000_000;

interface SourceMap {
    sections: { map: { sources: string[] } }[];
}

const output = emptyBuildFolder('bundle');
const [bundle, sourceMap, bytecode] = ['main.js', 'main.js.map', 'main.hbc'].map(file => path.join(output, file));

const hermesc = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    `hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

// The Linux build of hermesc is x86-64 only.
const needsEmulation = process.platform === 'linux' && process.arch !== 'x64';
const runHermesc = (args: string[]) => (needsEmulation ? run('qemu-x86_64', [hermesc, ...args]) : run(hermesc, args));

// The same options as Xcode's "Bundle React Native code and images" phase.
beforeAll(() => {
    const options = '--platform ios --entry-file index.js --dev false --minify false'.split(' ');
    run('npx', ['react-native', 'bundle', ...options, '--bundle-output', bundle, '--sourcemap-output', sourceMap]);
});

describe('the iOS release bundle', () => {
    it('holds the real ports, and nothing from dev/ or test/', () => {
        const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as SourceMap;
        const files = sections.flatMap(({ map }) => map.sources).map(source => path.relative(ROOT, source));
        expect(files).toEqual(expect.arrayContaining(['App.tsx', 'src/native/ports.ts']));
        expect(files.filter(file => /^(dev|test)\//.test(file))).toEqual([]);
    });

    it('compiles to bytecode within its budget', () => {
        runHermesc(['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecode, bundle]);
        expect(statSync(bytecode).size).toBeLessThanOrEqual(MOST_BYTECODE_BYTES);
    });
});
