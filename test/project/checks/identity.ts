import { name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { differs, strays } from '../compare';
import type { Project } from '../project';
import { textOf } from '../tree';

const IOS_VERSION = '16.0';
const IPHONE = '1';

const SHARED_SETTINGS = [
    'DEVELOPMENT_TEAM',
    'STILLHOUR_BUNDLE_PREFIX',
    'STILLHOUR_BUNDLE_ID',
    'STILLHOUR_APP_GROUP',
    'STILLHOUR_PRODUCT_ID',
    'MARKETING_VERSION',
    'CURRENT_PROJECT_VERSION',
];

/** Ids, App Group, entitlements and versions agree, and all follow from the one xcconfig. */
export const checkIdentity = ({ tree, targets, app, sharedSettings }: Project): string[] => {
    const appId = `${app.setting('STILLHOUR_BUNDLE_PREFIX')}.stillhour`;
    const group = app.setting('STILLHOUR_APP_GROUP');
    const quoted = (file: string, pattern: RegExp) => textOf(tree, file).match(pattern)?.[1];

    return [
        ...strays('The shared xcconfig', sharedSettings, SHARED_SETTINGS),
        ...differs('The App Group prefix', group.split('.')[0], 'group'),
        ...differs('The Podfile platform', quoted('Podfile', /^platform :ios, '(.*)'/m), IOS_VERSION),
        ...differs(
            'The root component',
            quoted('Stillhour/SceneDelegate.swift', /withModuleName: "(.*)"/),
            componentName,
        ),
        ...targets.flatMap(({ name, info, entitlements, setting, overrides }) => [
            ...differs(
                `${name} bundle id`,
                info.CFBundleIdentifier,
                name === app.name ? appId : `${appId}.${name.replace(app.name, '').toLowerCase()}`,
            ),
            ...differs(`${name} App Group`, info.StillhourAppGroup, group),
            ...differs(`${name} entitlements`, entitlements, {
                'com.apple.developer.family-controls': true,
                'com.apple.security.application-groups': [group],
            }),
            ...differs(`${name} version`, info.CFBundleShortVersionString, version),
            ...differs(`${name} build number`, info.CFBundleVersion, app.setting('CURRENT_PROJECT_VERSION')),
            ...differs(`${name} iOS version`, setting('IPHONEOS_DEPLOYMENT_TARGET'), IOS_VERSION),
            ...differs(`${name} device family`, setting('TARGETED_DEVICE_FAMILY'), IPHONE),
            ...overrides.filter(key => SHARED_SETTINGS.includes(key)).map(key => `${name} overrides ${key}`),
        ]),
    ];
};
