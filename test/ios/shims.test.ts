import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesOf, readTree, ROOT, textOf } from '../project/tree';
import { swiftAsObjC } from './swiftAsObjC';
import { emptyBuildFolder, run } from './tools';

const CLANG_FLAGS = '-fsyntax-only -x objective-c++ -std=c++20 -fblocks -fobjc-arc -fobjc-runtime=gnustep-2.0';
const CLANG_WARNINGS = '-Wall -Wmethod-signatures -Werror';

const output = emptyBuildFolder('codegen');
const generated = path.join(output, 'build/generated/ios/ReactCodegen');
const doubles = path.join(output, 'doubles');

const tree = readTree();
const shimOf = (module: string) => textOf(tree, `Stillhour/Shims/STH${module}Shim.mm`);
const modules = filesOf(tree, /\.mm$/).map(file => file.replace(/.*STH(\w+)Shim\.mm/, '$1'));
const swift = filesOf(tree, /^Stillhour\/Modules\//)
    .map(file => textOf(tree, file))
    .join('\n');

const readGenerated = (file: string): string => readFileSync(path.join(generated, file), 'utf8');

const captures = (text: string, pattern: RegExp): string[] => [...text.matchAll(pattern)].map(match => match[1]).sort();

const compile = (source: string): string => {
    const includes = [generated, doubles, path.join(ROOT, 'ios/Stillhour/Shims')].map(folder => `-I${folder}`);
    return run('clang', [...`${CLANG_FLAGS} ${CLANG_WARNINGS}`.split(' '), ...includes, '-'], source);
};

const compileAgainstHeader = (code: string): string => compile(`#import "STHSwiftModules.h"\n${swiftAsObjC(code)}`);

beforeAll(() => {
    run('npx', ['react-native', 'codegen', '--platform', 'ios', '--outputPath', output]);
    for (const header of captures(readGenerated('StillhourSpecs/StillhourSpecs.h'), /#import <(\w+\/.*)>/g)) {
        mkdirSync(path.join(doubles, path.dirname(header)), { recursive: true });
        writeFileSync(path.join(doubles, header), `#import "${path.join(__dirname, 'doubles/Frameworks.h')}"\n`);
    }
});

describe('codegen', () => {
    // It exits with 0 after an error, so look for the file that it writes last.
    it('runs to its end', () => {
        expect(readGenerated('ReactCodegen.podspec')).toContain('src/native/specs');
    });

    it('registers each shim under the name that JavaScript asks for', () => {
        expect(captures(readGenerated('StillhourSpecsJSI.h'), /kModuleName = "(\w+)"/g)).toEqual(modules);
        for (const module of modules) {
            expect(readGenerated('RCTModuleProviders.mm')).toContain(`@"${module}": @"STH${module}Shim"`);
            expect(shimOf(module)).toContain(`STH${module}Shim : Native${module}SpecBase <Native${module}Spec>`);
        }
    });
});

describe('a shim', () => {
    it.each(modules)('implements its spec: %s', module => {
        expect(() => compile(shimOf(module))).not.toThrow();
    });

    it.each([
        ['- (void)clearAll:', '- (void)clear:', 'not implemented'],
        ['(BOOL)restart', '(double)restart', 'conflicting parameter types'],
        ['[_module readStatus:', '[_module status:', 'declares the selector'],
        ['emitOnAuthorizationChange', 'emitOnChange', 'declares the selector'],
    ])('fails when %s becomes %s', (from, to, complaint) => {
        expect(() => compile(shimOf('ScreenTime').replace(from, to))).toThrow(complaint);
    });
});

describe('the header of the Swift classes', () => {
    it('declares the classes that Swift exports', () => {
        const header = textOf(tree, 'Stillhour/Shims/STHSwiftModules.h');
        expect(captures(header, /@interface (\w+)/g)).toEqual(captures(swiftAsObjC(swift), /@implementation (\w+)/g));
    });

    it('declares only selectors that they have, with the same types', () => {
        expect(() => compileAgainstHeader(swift)).not.toThrow();
    });

    it.each([
        ['func buy(_ promise', 'func buy(promise', "'buy:' not found"],
        ['func zoneId', 'private func zoneId', "'zoneId' not found"],
        ['restart: Bool', 'restart: Bool?', "'registerSchedule:restart:promise:' not found"],
        ['instant: Double', 'instant: Int', 'conflicting parameter types'],
        ['Double) -> Int', 'Double) -> Double', 'conflicting return type'],
    ])('fails when %s becomes %s', (from, to, complaint) => {
        expect(() => compileAgainstHeader(swift.replace(from, to))).toThrow(complaint);
    });
});
