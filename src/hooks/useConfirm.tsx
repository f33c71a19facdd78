import React from 'react';
import Confirmation from '../components/Confirmation';
import { useDialog } from '../context/DialogContext';

interface Question {
    title: string;
    subject?: string;
    text: string;
    verb: string;
    destructive?: boolean;
}

/** Returns a function that asks a question. `onConfirm` must close the dialog, which shows its progress until then. */
export const useOpenConfirmation = () => {
    const dialog = useDialog();
    return ({ title, subject, ...question }: Question, onConfirm: () => unknown, onClose?: () => void): void =>
        dialog.open({
            title,
            subject,
            content: <Confirmation {...question} onConfirm={onConfirm} onCancel={dialog.close} />,
            onClose,
        });
};

/** Returns a function that asks a question, and resolves to true if the user confirms. */
export const useConfirm = () => {
    const dialog = useDialog();
    const openConfirmation = useOpenConfirmation();
    return (question: Question) =>
        new Promise<boolean>(resolve => {
            const handleConfirm = () => {
                resolve(true);
                dialog.close();
            };
            openConfirmation(question, handleConfirm, () => resolve(false));
        });
};
