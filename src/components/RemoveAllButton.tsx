import React from 'react';
import { NOTICES, QUESTIONS, SETTINGS } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useNotify } from '../context/NoticeContext';
import { useOpenConfirmation } from '../hooks/useConfirm';
import Button from './Button';

interface RemoveAllButtonProps {
    onRemoved?(): void;
}

const RemoveAllButton: React.FC<RemoveAllButtonProps> = ({ onRemoved }) => {
    const blocker = useBlocker();
    const dialog = useDialog();
    const openConfirmation = useOpenConfirmation();
    const notify = useNotify();

    const removeAll = async () => {
        const leftovers = await dialog.closeAfterTask(blocker.removeAll());
        if (leftovers.length > 0) {
            const warnings = leftovers.map(leftover => NOTICES.leftovers[leftover]);
            notify({ text: [...warnings, NOTICES.removeAgain].join(' '), kind: 'warning' });
        } else {
            notify({ text: NOTICES.removedAll, kind: 'done' });
            onRemoved?.();
        }
    };

    const handlePress = () => openConfirmation(QUESTIONS.removeAll, removeAll);

    return <Button title={SETTINGS.removeAll} variant="danger" onPress={handlePress} />;
};

export default RemoveAllButton;
