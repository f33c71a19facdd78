import { differs, strays } from '../compare';
import type { Project, Target } from '../project';
import { textOf, type Tree } from '../tree';

const POINTS_BY_SUPERCLASS: Record<string, string> = {
    DeviceActivityMonitor: 'com.apple.deviceactivity.monitor-extension',
    ShieldConfigurationDataSource: 'com.apple.ManagedSettingsUI.shield-configuration-service',
    ShieldActionDelegate: 'com.apple.ManagedSettings.shield-action-service',
};
const SUPERCLASSES = Object.keys(POINTS_BY_SUPERCLASS);

const LINKER_SETTINGS = ['OTHER_LDFLAGS', 'LIBRARY_SEARCH_PATHS', 'FRAMEWORK_SEARCH_PATHS'];

const principalOf = (tree: Tree, { sources }: Target) => {
    const code = sources.map(file => tree.get(file)).join('\n');
    const [, className, superclass] = code.match(new RegExp(`class (\\w+): (${SUPERCLASSES.join('|')})\\b`)) ?? [];
    return { className, superclass };
};

const checkExtension = (tree: Tree, target: Target): string[] => {
    const { name, info, setting, productType, xcconfig } = target;
    const { className, superclass } = principalOf(tree, target);
    return [
        ...differs(`${name} product type`, productType, 'com.apple.product-type.app-extension'),
        ...differs(`${name} NSExtension`, info.NSExtension, {
            NSExtensionPointIdentifier: POINTS_BY_SUPERCLASS[superclass],
            NSExtensionPrincipalClass: `${setting('PRODUCT_MODULE_NAME')}.${className}`,
        }),
        ...differs(`${name} xcconfig`, xcconfig, null),
        ...LINKER_SETTINGS.flatMap(key => differs(`${name} ${key}`, setting(key), '')),
    ];
};

/** One extension for each point, embedded in the app, with nothing of CocoaPods. */
export const checkExtensions = ({ tree, app, extensions }: Project): string[] => {
    const names = extensions.map(({ name }) => name);
    const products = extensions.map(({ setting }) => `${setting('PRODUCT_NAME')}.appex`);
    const superclasses = extensions.map(target => principalOf(tree, target).superclass);
    const podTargets = [...textOf(tree, 'Podfile').matchAll(/^\s*target '(.*)'/gm)].map(([, name]) => name);

    return [
        ...strays('Extensions', superclasses, SUPERCLASSES),
        ...strays('Embedded extensions', app.embedded, products),
        ...strays('Dependencies of the app', app.dependencies, names),
        // Later, after the script phases, Xcode reports a build cycle.
        ...differs(
            'The phase after Resources',
            app.phases[app.phases.indexOf('PBXResourcesBuildPhase') + 1],
            'PBXCopyFilesBuildPhase',
        ),
        ...strays('Podfile targets', podTargets, [app.name]),
        ...extensions.flatMap(target => checkExtension(tree, target)),
    ];
};
