import Trash from 'lucide-react-native/icons/trash';
import React, { memo } from 'react';
import { EDITOR, QUESTIONS } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import { useOpenConfirmation } from '../hooks/useConfirm';
import { useStrictLock } from '../hooks/useStrictLock';
import type { ScheduleDraft } from '../types/schedule';
import Button from './Button';

interface DeleteButtonProps {
    schedule: ScheduleDraft;
    onDeleted(): void;
}

const DeleteButton: React.FC<DeleteButtonProps> = ({ schedule: { id, name }, onDeleted }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const openConfirmation = useOpenConfirmation();
    const { locked, unlessLocked } = useStrictLock(id);

    const deleteSchedule = async () => {
        if (await attempt(() => blocker.remove(id))) {
            onDeleted();
        }
    };

    const handleDelete = unlessLocked(() => openConfirmation({ ...QUESTIONS.delete, subject: name }, deleteSchedule));

    return <Button title={EDITOR.deleteSchedule} variant="wary" icon={Trash} dimmed={locked} onPress={handleDelete} />;
};

export default memo(DeleteButton);
