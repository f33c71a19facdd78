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

/** Sees a change through: asks before a lock, opens the Paywall or says why not. Resolves to whether it was made. */
export const useAttempt = () => {
    const navigation = useNavigation<Navigator>();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const dialog = useDialog();
    const confirm = useConfirm();
    const notify = useNotify();

    return async (change: (confirmed: boolean) => Outcome | Promise<Outcome>, subject?: string): Promise<boolean> => {
        const sourceDialog = dialog.getCurrent();
        let outcome = await change(false);
        if (outcome.kind === 'confirm') {
            const question = QUESTIONS.lock(timeText(outcome.until, uses24Hours));
            outcome = (await confirm({ ...question, subject, destructive: false })) ? await change(true) : outcome;
        }
        // The user may have opened another dialog while `change` was pending.
        if (sourceDialog && dialog.getCurrent() === sourceDialog) {
            dialog.close();
        }
        if (outcome.kind === 'paywall') {
            navigation.navigate('Paywall', { feature: outcome.feature });
        } else if (outcome.kind !== 'ok' && outcome.kind !== 'confirm') {
            notify({ text: outcomeText(outcome, uses24Hours), kind: outcome.kind === 'strict' ? 'locked' : 'warning' });
        }
        return outcome.kind === 'ok';
    };
};
