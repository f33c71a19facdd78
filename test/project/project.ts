import { parse as parseXcconfig } from '@bacons/xcode/xcconfig';
import { parse as parsePlist, type PlistObject } from 'plist';
import { readProjectFile, type Entry } from './projectFile';
import { textOf, type Tree } from './tree';

export const APP = 'Stillhour';

const PLUG_INS_FOLDER = 13;

export interface Target {
    id: string;
    name: string;
    productType: string;
    phases: string[];
    sources: string[];
    resources: string[];
    linked: string[];
    embedded: string[];
    dependencies: string[];
    xcconfig: string | null;
    /** The settings that the project file itself gives this target, which win over the shared xcconfig. */
    overrides: string[];
    setting(name: string): string;
    info: PlistObject;
    entitlements: PlistObject;
}

/** The project as Xcode sees it in one configuration, with build settings filled in. */
export interface Project {
    tree: Tree;
    sharedSettings: string[];
    packages: string[];
    targets: Target[];
    app: Target;
    extensions: Target[];
}

export const readProject = (tree: Tree, configuration: string): Project => {
    const { root, entry, pathOf } = readProjectFile(tree);

    const configurationOf = (owner: Entry) => {
        const all = entry(owner.buildConfigurationList).buildConfigurations.map(entry);
        const [{ buildSettings, baseConfigurationReference: base }] = all.filter(({ name }) => name === configuration);
        return { buildSettings, xcconfig: base ? pathOf(base) : null };
    };
    const ofProject = configurationOf(root);
    const shared = ofProject.xcconfig ? parseXcconfig(textOf(tree, ofProject.xcconfig)).buildSettings : [];

    const readTarget = (id: string): Target => {
        const target = entry(id);
        const { buildSettings, xcconfig } = configurationOf(target);
        const overrides = { ...ofProject.buildSettings, ...buildSettings };
        const settings = { ...Object.fromEntries(shared.map(({ key, value }) => [key, value])), ...overrides };
        settings.PRODUCT_MODULE_NAME ??= '$(PRODUCT_NAME)';

        const expand = (text: string): string => text.replace(/\$\((\w+)\)/g, (_, name) => setting(name));
        const setting = (name: string): string => expand([settings[name]].flat().join(' ')).trim();
        const plistAt = (name: string) => parsePlist(expand(textOf(tree, setting(name)))) as PlistObject;

        const phases = target.buildPhases.map(entry);
        const contents = (isWanted: (phase: Entry) => boolean): string[] =>
            phases
                .filter(isWanted)
                .flatMap(phase => phase.files.map(entry))
                .map(file => (file.fileRef ? pathOf(file.fileRef) : entry(file.productRef).productName));

        return {
            id,
            name: target.name,
            productType: target.productType,
            phases: phases.map(phase => phase.isa),
            sources: contents(phase => phase.isa === 'PBXSourcesBuildPhase'),
            resources: contents(phase => phase.isa === 'PBXResourcesBuildPhase'),
            linked: contents(phase => phase.isa === 'PBXFrameworksBuildPhase'),
            embedded: contents(phase => phase.dstSubfolderSpec === PLUG_INS_FOLDER),
            dependencies: target.dependencies.map(dependency => entry(entry(dependency).target).name),
            xcconfig,
            overrides: Object.keys(overrides),
            setting,
            info: plistAt('INFOPLIST_FILE'),
            entitlements: setting('CODE_SIGN_ENTITLEMENTS') ? plistAt('CODE_SIGN_ENTITLEMENTS') : {},
        };
    };

    const targets = root.targets.map(readTarget);
    const [app] = targets.filter(({ name }) => name === APP);
    return {
        tree,
        sharedSettings: shared.map(({ key }) => key),
        packages: root.packageReferences.map(id => entry(id).relativePath),
        targets,
        app,
        extensions: targets.filter(target => target !== app),
    };
};
