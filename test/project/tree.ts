import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

const GENERATED = /^(\..*|Pods|build|DerivedData|xcuserdata)$/;

/** The text of each file under ios/, by its path from there. */
export type Tree = ReadonlyMap<string, string>;

const listFiles = (folder: string): string[] =>
    readdirSync(path.join(ROOT, 'ios', folder), { withFileTypes: true })
        .filter(entry => !GENERATED.test(entry.name))
        .flatMap(entry => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? listFiles(file) : file;
        });

export const readTree = (): Tree =>
    new Map(listFiles('').map(file => [file, readFileSync(path.join(ROOT, 'ios', file), 'utf8')]));

export const filesOf = (tree: Tree, pattern: RegExp): string[] => [...tree.keys()].filter(file => pattern.test(file));

export const textOf = (tree: Tree, file: string): string => {
    const text = tree.get(file);
    if (text === undefined) {
        throw new Error(`ios/${file} does not exist`);
    }
    return text;
};
