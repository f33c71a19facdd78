import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useBlocker } from '../context/BlockerContext';
import type { Navigator } from '../types/navigation';
import type { ScheduleDraft } from '../types/schedule';

/** Opens the editor, or the Paywall for a draft that the free tier could never save. */
export const useOpenDraft = () => {
    const navigation = useNavigation<Navigator>();
    const blocker = useBlocker();
    return useCallback(
        (draft: ScheduleDraft): void => {
            const feature = blocker.proNeededFor(draft);
            if (feature) {
                navigation.navigate('Paywall', { feature });
            } else {
                navigation.navigate('Editor', { draft });
            }
        },
        [blocker, navigation],
    );
};
