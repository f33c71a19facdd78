import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { QUESTIONS } from '../constants/strings';
import { useConfirm } from './useConfirm';

/** Asks before a screen with unsaved changes is left. The function that it returns leaves without asking. */
export const useLeaveGuard = (unsaved: boolean) => {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const finished = useRef(false);

    usePreventRemove(unsaved, async ({ data }) => {
        if (finished.current || (await confirm(QUESTIONS.discard))) {
            navigation.dispatch(data.action);
        }
    });

    return useCallback((): void => {
        finished.current = true;
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation]);
};
