/* eslint-disable no-console */
const WARNING = 'Animated: `useNativeDriver` is not supported';

/**
 * react-native-notifier always asks for the native animation driver and has no option to turn it off. A browser has
 * none, so react-native-web animates in JavaScript and advises running CocoaPods. Only that message is dropped.
 */
export const muteNativeDriverWarning = (): void => {
    const { warn } = console;
    console.warn = (...args: unknown[]) => {
        if (!String(args[0]).startsWith(WARNING)) {
            warn(...args);
        }
    };
};
