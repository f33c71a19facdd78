import { useColorScheme } from 'react-native';
import * as v from 'valibot';
import { STORE_KEYS } from '../../src/constants/storeKeys';
import { appStateSchema } from '../../src/rules/storedShapes';
import type { ColorScheme } from '../../src/types/ports';
import { useSimulated } from '../simulator/SimulatorContext';

const storedAppState = v.pipe(v.string(), v.parseJson(), appStateSchema);

/** The whole phone follows Stillhour's appearance, so that one setting shows everything in either theme. */
export const useScheme = (): ColorScheme => {
    const browserScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const text = useSimulated(({ phone }) => phone.store.read(STORE_KEYS.appState));
    const stored = v.safeParse(storedAppState, text);
    const appearance = stored.success ? stored.output.appearance : 'dark';
    return appearance === 'system' ? browserScheme : appearance;
};
