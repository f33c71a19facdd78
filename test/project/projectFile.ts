import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { textOf, type Tree } from './tree';

export const PROJECT_FILE = 'Stillhour.xcodeproj/project.pbxproj';

/** The fields that we read, of any kind of object in the file. */
export interface Entry {
    isa: string;
    name: string;
    path?: string;
    children?: string[];
    mainGroup: string;
    targets: string[];
    packageReferences: string[];
    relativePath: string;
    buildConfigurationList: string;
    buildConfigurations: string[];
    baseConfigurationReference?: string;
    buildSettings: Record<string, string | number | string[]>;
    buildPhases: string[];
    dstSubfolderSpec?: number;
    files: string[];
    fileRef?: string;
    productRef: string;
    productName: string;
    productType: string;
    dependencies: string[];
    target: string;
}

export interface ProjectFile {
    root: Entry;
    entry(id: string): Entry;
    pathOf(id: string): string;
}

export const readProjectFile = (tree: Tree): ProjectFile => {
    const { objects, rootObject } = parse(textOf(tree, PROJECT_FILE)) as unknown as {
        objects: Record<string, Entry>;
        rootObject: string;
    };
    const entry = (id: string): Entry => {
        if (!(id in objects)) {
            throw new Error(`The project refers to ${id}, which it does not hold`);
        }
        return objects[id];
    };
    const pathOf = (id: string): string => {
        const parent = Object.keys(objects).find(other => objects[other].children?.includes(id));
        return path.join(parent ? pathOf(parent) : '', entry(id).path ?? '');
    };
    return { root: entry(rootObject), entry, pathOf };
};
