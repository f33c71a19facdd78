const OBJC_TYPES: Record<string, string> = {
    Void: 'void',
    Bool: 'BOOL',
    Int: 'NSInteger',
    Double: 'double',
    String: 'NSString *',
    Promise: 'STHPromise *',
    '[Any]': 'NSArray *',
    '[String]': 'NSArray<NSString *> *',
    '@escaping () -> Void': 'void (^)(void)',
    '@escaping (String) -> Void': 'void (^)(NSString *)',
    '@escaping (Any?) -> Void': 'void (^)(id)',
    '@escaping (String?, String?, Error?) -> Void': 'void (^)(NSString *, NSString *, NSError *)',
};

const EXPORTED_CLASS = /@objc\((\w+)\)\s*@objcMembers\n#endif\nfinal class \w+: NSObject \{\n([\s\S]*?)\n\}/g;
const METHOD = /^ {4}(?:func (\w+)|init)\(((?:[^()]|\([^()]*\))*)\)(?: -> (\w+))? \{/gm;
const PARAMETER = /(_ )?(\w+): ((?:[^,()]|\([^()]*\))+)/g;

const capitalised = (word: string): string => word[0].toUpperCase() + word.slice(1);

// Like Swift, this leaves out a method that it cannot express. A header that declares one then fails to match.
const toMethod = ([, name, parameterList, result = 'Void']: RegExpMatchArray): string[] => {
    const parameters = [...parameterList.matchAll(PARAMETER)].map(([, unlabelled, label, type], index) => ({
        keyword: unlabelled ? '' : index === 0 ? `With${capitalised(label)}` : label,
        type: OBJC_TYPES[type.trim()],
        label,
    }));
    const returned = name ? OBJC_TYPES[result] : 'instancetype';
    if (!returned || parameters.some(({ type }) => !type)) {
        return [];
    }
    const signature = parameters.map(({ keyword, type, label }) => `${keyword}:(${type})${label}`).join(' ');
    return [`- (${returned})${name ?? 'init'}${signature} { __builtin_trap(); }`];
};

/** The classes that Swift source exports, as empty Objective-C implementations for clang to hold against a header. */
export const swiftAsObjC = (swift: string): string =>
    [...swift.matchAll(EXPORTED_CLASS)]
        .flatMap(([, name, body]) => [`@implementation ${name}`, ...[...body.matchAll(METHOD)].flatMap(toMethod), '@end'])
        .join('\n');
