import { checkContents } from './checks/contents';
import { checkExtensions } from './checks/extensions';
import { checkIdentity } from './checks/identity';
import { checkPrivacy } from './checks/privacy';
import { checkScheme, SCHEME_FILE } from './checks/scheme';
import { readProject } from './project';
import { PROJECT_FILE } from './projectFile';
import { readTree, textOf, type Tree } from './tree';

const CHECKS = [checkContents, checkExtensions, checkIdentity, checkPrivacy, checkScheme];
const XCCONFIG = 'Config/Stillhour.xcconfig';
const ENTITLEMENTS = 'Config/Stillhour.entitlements';
const MONITOR_PLIST = 'StillhourMonitor/Info.plist';

const tree = readTree();

const faultsIn = (files: Tree): string[] =>
    ['Debug', 'Release']
        .map(name => readProject(files, name))
        .flatMap(project => CHECKS.flatMap(check => check(project)));

const edited = (file: string, from: string | RegExp, to: string): Tree =>
    new Map(tree).set(file, textOf(tree, file).replace(from, to));

const without = (file: string): Tree => new Map([...tree].filter(([name]) => name !== file));

const unlisted = (comment: string): Tree => edited(PROJECT_FILE, new RegExp(`\\w{24} /\\* ${comment} \\*/,`), '');

const withMonitorSetting = (line: string): Tree =>
    edited(PROJECT_FILE, 'PRODUCT_NAME = StillhourMonitor;', `$& ${line}`);

describe('the Xcode project', () => {
    it('has no faults', () => {
        expect(faultsIn(tree)).toEqual([]);
    });

    it.each<[string, Tree]>([
        ['Stillhour/New.swift is missing', new Map(tree).set('Stillhour/New.swift', '')],
        ['Stillhour/AppDelegate.swift does not belong', without('Stillhour/AppDelegate.swift')],
        ['STHBillingShim.mm is missing', unlisted('STHBillingShim.mm in Sources')],
        ['StillhourMonitor sources', edited(PROJECT_FILE, 'path = StillhourMonitor;', 'path = StillhourShield;')],
        ['PrivacyInfo.xcprivacy is missing', unlisted('PrivacyInfo.xcprivacy in Resources')],
        ['StillhourSystem is missing', unlisted('StillhourSystem in Frameworks')],
        ['Local packages', edited(PROJECT_FILE, 'relativePath = StillhourKit', 'relativePath = Kit')],
        ['icon.png is missing', without('Stillhour/Images.xcassets/AppIcon.appiconset/icon.png')],
        ['The launch screen', edited('Stillhour/Info.plist', '>LaunchScreen<', '>Launch<')],
        ['StillhourShield.appex is missing', unlisted('StillhourShield.appex in Embed Foundation Extensions')],
        ['Dependencies of the app', unlisted('PBXTargetDependency')],
        [
            'The phase after Resources',
            edited(PROJECT_FILE, /(.*\/\* Embed Foundation Extensions \*\/,\n)(.*\n)/, '$2$1'),
        ],
        ['product type', edited(PROJECT_FILE, 'product-type.app-extension', 'product-type.bundle')],
        ['StillhourMonitor NSExtension', edited(MONITOR_PLIST, '.MonitorExtension', '.Monitor')],
        ['StillhourShieldAction NSExtension', edited('StillhourShieldAction/Info.plist', 'ManagedSettings', '$&UI')],
        ['Podfile targets', edited('Podfile', /$/, "target 'StillhourMonitor'\n")],
        ['StillhourMonitor OTHER_LDFLAGS', edited(PROJECT_FILE, 'SDKROOT = iphoneos;', '$& OTHER_LDFLAGS = "-ObjC";')],
        ['StillhourMonitor bundle id', edited(PROJECT_FILE, '$(STILLHOUR_BUNDLE_ID).monitor', 'org.other.monitor')],
        ['StillhourMonitor App Group', edited(MONITOR_PLIST, '$(STILLHOUR_APP_GROUP)', 'group.other')],
        ['The App Group prefix', edited(XCCONFIG, '= group.', '= ')],
        ['Stillhour entitlements', edited(ENTITLEMENTS, '$(STILLHOUR_APP_GROUP)', 'group.other')],
        ['StillhourShield entitlements', edited(ENTITLEMENTS, '<true/>', '<false/>')],
        ['entitlements is {}', edited(PROJECT_FILE, /CODE_SIGN_ENTITLEMENTS = .*/, '')],
        ['StillhourMonitor version', edited(MONITOR_PLIST, '$(MARKETING_VERSION)', '0.9')],
        ['StillhourMonitor build number', withMonitorSetting('CURRENT_PROJECT_VERSION = 0;')],
        ['StillhourMonitor iOS version', withMonitorSetting('IPHONEOS_DEPLOYMENT_TARGET = 18.0;')],
        ['StillhourMonitor device family', withMonitorSetting('TARGETED_DEVICE_FAMILY = "1,2";')],
        ['StillhourMonitor overrides DEVELOPMENT_TEAM', withMonitorSetting('DEVELOPMENT_TEAM = OTHER;')],
        ['The shared xcconfig', edited(PROJECT_FILE, /baseConfigurationReference = .* Stillhour\.xcconfig .*/, '')],
        ['The Podfile platform', edited('Podfile', "'16.0'", "'15.1'")],
        ['The root component', edited('Stillhour/SceneDelegate.swift', '"Stillhour"', '"Other"')],
        ['The scheme target', edited(SCHEME_FILE, /BlueprintIdentifier = "/g, '$&0')],
        ['The local store', edited(XCCONFIG, /STILLHOUR_PRODUCT_ID = .*/, '$&2')],
        ['Stillhour tracking', edited('Stillhour/PrivacyInfo.xcprivacy', '<false/>', '<true/>')],
        ['StillhourShield gives no reason', edited('StillhourShield/PrivacyInfo.xcprivacy', '1C8F.1', 'CA92.1')],
    ])('reports a planted fault: %s', (report, files) => {
        expect(faultsIn(files)).toContainEqual(expect.stringContaining(report));
    });

    it('does not read past a file that is not there', () => {
        expect(() => faultsIn(without('Config/Stillhour.storekit'))).toThrow('Stillhour.storekit does not exist');
    });

    it('does not read past a broken property list', () => {
        const parserLog = jest.spyOn(console, 'error').mockImplementation();
        expect(() => faultsIn(edited(MONITOR_PLIST, '</dict>', ''))).toThrow('mismatch');
        parserLog.mockRestore();
    });
});
