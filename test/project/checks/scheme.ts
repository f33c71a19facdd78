import { parse } from '@bacons/xcode/scheme';
import path from 'node:path';
import { differs } from '../compare';
import type { Project } from '../project';
import { textOf } from '../tree';

export const SCHEME_FILE = 'Stillhour.xcodeproj/xcshareddata/xcschemes/Stillhour.xcscheme';

/** The scheme runs the app against a local store, which sells the product that the app asks for. */
export const checkScheme = ({ tree, app }: Project): string[] => {
    const { launchAction } = parse(textOf(tree, SCHEME_FILE));
    // Xcode resolves this path from the workspace that CocoaPods makes.
    const storeFile = path.join(
        'Stillhour.xcworkspace',
        launchAction?.storeKitConfigurationFileReference?.identifier ?? '',
    );
    const { products } = JSON.parse(textOf(tree, storeFile)) as { products: { productID: string; type: string }[] };

    return [
        ...differs(
            'The scheme target',
            launchAction?.buildableProductRunnable?.buildableReference?.blueprintIdentifier,
            app.id,
        ),
        ...differs(
            'The local store',
            products.map(({ productID, type }) => [productID, type]),
            [[app.info.StillhourProductId, 'NonConsumable']],
        ),
    ];
};
