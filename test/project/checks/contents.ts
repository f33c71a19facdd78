import path from 'node:path';
import { differs, strays } from '../compare';
import type { Project } from '../project';
import { filesOf, textOf, type Tree } from '../tree';

export const KIT_PRODUCTS = ['StillhourCore', 'StillhourSystem'];

const resourcesIn = (tree: Tree, folder: string): string[] => [
    `${folder}/PrivacyInfo.xcprivacy`,
    ...filesOf(tree, new RegExp(`^${folder}/.*\\.storyboard$`)),
    ...filesOf(tree, new RegExp(`^${folder}/.*\\.xcassets/Contents\\.json$`)).map(path.dirname),
];

const missingImages = (tree: Tree): string[] =>
    filesOf(tree, /\.(imageset|appiconset)\/Contents\.json$/).flatMap(file => {
        const { images } = JSON.parse(textOf(tree, file)) as { images: { filename?: string }[] };
        return images
            .flatMap(({ filename }) => (filename ? path.join(path.dirname(file), filename) : []))
            .filter(image => !tree.has(image))
            .map(image => `${image} is missing`);
    });

/** Each target builds what lies in the folder of its name, and links the local package. */
export const checkContents = ({ tree, targets, app, packages }: Project): string[] => [
    ...strays('Local packages', packages, filesOf(tree, /\/Package\.swift$/).map(path.dirname)),
    ...targets.flatMap(({ name, sources, resources, linked }) => [
        ...strays(`${name} sources`, sources, filesOf(tree, new RegExp(`^${name}/.*\\.(swift|mm?)$`))),
        ...strays(`${name} resources`, resources, resourcesIn(tree, name)),
        ...strays(`${name} libraries`, linked, [...KIT_PRODUCTS, ...(name === app.name ? [`libPods-${name}.a`] : [])]),
    ]),
    ...differs(
        'The launch screen',
        [`${app.name}/${app.info.UILaunchStoryboardName}.storyboard`],
        filesOf(tree, /\.storyboard$/),
    ),
    ...missingImages(tree),
];
