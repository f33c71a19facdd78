import { readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { KIT_PRODUCTS } from '../project/checks/contents';
import { filesOf, readTree, ROOT, textOf } from '../project/tree';
import { emptyBuildFolder, run } from './tools';

const tree = readTree();
const page = readFileSync(path.join(ROOT, 'docs/building.md'), 'utf8');
const glue = [...page.matchAll(/^\| `ios\/(\S+\.swift)` +\| +(\d+) /gm)].map(([, file, lines]) => ({
    file,
    lines: Number(lines),
}));

interface Description {
    products: { name: string }[];
    targets: { path: string; sources: string[] }[];
}

const describePackage = (folder: string): Description => {
    const location = ['--package-path', folder, '--scratch-path', emptyBuildFolder('describe')];
    return JSON.parse(run('swift', ['package', ...location, 'describe', '--type', 'json']));
};

const compiledBy = (harness: string): string[] =>
    describePackage(harness)
        .targets.flatMap(target => target.sources.map(source => path.resolve(ROOT, harness, target.path, source)))
        .map(file => path.relative(path.join(ROOT, 'ios'), realpathSync(file)));

describe('the Swift that the harness does not compile', () => {
    it('is exactly what docs/building.md lists', () => {
        const compiled = compiledBy('test/swift');
        const rest = filesOf(tree, /(?<!\/Package)\.swift$/).filter(file => !compiled.includes(file));
        expect(rest.sort()).toEqual(glue.map(({ file }) => file).sort());
    });

    it.each(glue)('parses, and is $lines lines long: $file', ({ file, lines }) => {
        expect(() => run('swiftc', ['-parse', path.join('ios', file)])).not.toThrow();
        expect(textOf(tree, file).trimEnd().split('\n')).toHaveLength(lines);
    });
});

describe('the local package', () => {
    it('has a manifest that offers the products which the project links', () => {
        const { products } = describePackage('ios/StillhourKit');
        expect(products.map(({ name }) => name)).toEqual(KIT_PRODUCTS);
    });
});
