import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { EDITOR, QUESTIONS } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import { useConfirm } from '../hooks/useConfirm';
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
    const confirm = useConfirm();
    const { locked, unlessLocked } = useStrictLock(id);

    const handleDelete = unlessLocked(async () => {
        if ((await confirm({ ...QUESTIONS.delete, subject: name })) && (await attempt(() => blocker.remove(id)))) {
            onDeleted();
        }
    });

    return <Button title={EDITOR.deleteSchedule} variant="wary" icon={Trash} dimmed={locked} onPress={handleDelete} />;
};

export default DeleteButton;
