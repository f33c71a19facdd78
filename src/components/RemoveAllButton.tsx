import React from 'react';
import { NOTICES, QUESTIONS, SETTINGS } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { useConfirm } from '../hooks/useConfirm';
import Button from './Button';

interface RemoveAllButtonProps {
    onRemoved?(): void;
}

const RemoveAllButton: React.FC<RemoveAllButtonProps> = ({ onRemoved }) => {
    const blocker = useBlocker();
    const confirm = useConfirm();
    const notify = useNotify();

    const handlePress = async () => {
        if (!(await confirm(QUESTIONS.removeAll))) {
            return;
        }
        const remains = (await blocker.removeAll()).map(leftover => NOTICES.leftovers[leftover]);
        if (remains.length > 0) {
            notify({ text: [...remains, NOTICES.removeAgain].join(' '), kind: 'warning' });
        } else {
            notify({ text: NOTICES.removedAll, kind: 'done' });
            onRemoved?.();
        }
    };

    return <Button title={SETTINGS.removeAll} variant="danger" onPress={handlePress} />;
};

export default RemoveAllButton;
