import { AppState, Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { Device } from '../types/ports';
import { toUnsubscribe } from './subscription';

export const device: Device = {
    appVersion: getVersion(),
    openSettings: () => Linking.openSettings(),
    onForeground: listener =>
        toUnsubscribe(
            AppState.addEventListener('change', state => {
                if (state === 'active') {
                    listener();
                }
            }),
        ),
};
