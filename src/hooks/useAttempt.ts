import { useNavigation } from '@react-navigation/native';
import { QUESTIONS } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useNotify } from '../context/NoticeContext';
import type { Navigator } from '../types/navigation';
import type { Outcome } from '../types/outcome';
import { outcomeText } from '../utils/outcomeText';
import { timeText } from '../utils/timeText';
import { useConfirm } from './useConfirm';

const LOCK_END_TOLERANCE_MINUTES = 1;

type Change = (confirmed: boolean) => Outcome | Promise<Outcome>;

/**
 * Runs `change`, closes the dialog that started it, and handles its outcome with a confirmation, the Paywall or a
 * notice. Resolves to true if applied.
 */
export const useAttempt = () => {
    const navigation = useNavigation<Navigator>();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const dialog = useDialog();
    const confirm = useConfirm();
    const notify = useNotify();

    /** Resolves to null if the user declines. */
    const applyWithConfirmation = async (change: Change, subject?: string) => {
        let outcome = await change(false);
        while (outcome.kind === 'confirm') {
            const shownLockEnd = outcome.until;
            const question = QUESTIONS.lock(timeText(shownLockEnd, uses24Hours));
            if (!(await confirm({ ...question, subject, destructive: false }))) {
                return null;
            }
            // The lock's end can move while the dialog is open, and a later end needs a new confirmation.
            outcome = await change(false);
            if (outcome.kind === 'confirm' && outcome.until <= shownLockEnd + LOCK_END_TOLERANCE_MINUTES) {
                outcome = await change(true);
            }
        }
        return outcome;
    };

    return async (change: Change, subject?: string): Promise<boolean> => {
        const outcome = await dialog.closeAfterTask(applyWithConfirmation(change, subject));
        if (outcome === null) {
            return false;
        }
        if (outcome.kind === 'paywall') {
            navigation.navigate('Paywall', { feature: outcome.feature });
        } else if (outcome.kind !== 'ok') {
            notify({ text: outcomeText(outcome, uses24Hours), kind: outcome.kind === 'strict' ? 'locked' : 'warning' });
        }
        return outcome.kind === 'ok';
    };
};
