import { parse } from 'plist';
import { differs } from '../compare';
import type { Project } from '../project';
import { textOf } from '../tree';

const APP_GROUP_DEFAULTS_REASON = '1C8F.1';

type Manifest = {
    NSPrivacyTracking: boolean;
    NSPrivacyCollectedDataTypes: never[];
    NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
};

/** Every bundle declares the App Group's defaults, and neither tracks nor collects. */
export const checkPrivacy = ({ tree, targets }: Project): string[] =>
    targets.flatMap(({ name }) => {
        const manifest = parse(textOf(tree, `${name}/PrivacyInfo.xcprivacy`)) as Manifest;
        const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(api => api.NSPrivacyAccessedAPITypeReasons);
        return [
            ...differs(`${name} tracking`, manifest.NSPrivacyTracking, false),
            ...differs(`${name} collected data`, manifest.NSPrivacyCollectedDataTypes, []),
            ...(reasons.includes(APP_GROUP_DEFAULTS_REASON) ? [] : [`${name} gives no reason for the App Group`]),
        ];
    });
