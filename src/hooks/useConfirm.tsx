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

export const useConfirm = () => {
    const dialog = useDialog();
    return ({ title, subject, ...question }: Question) =>
        new Promise<boolean>(resolve => {
            const handleAnswer = (agreed: boolean) => {
                resolve(agreed);
                dialog.close();
            };
            dialog.open({
                title,
                subject,
                content: <Confirmation {...question} onAnswer={handleAnswer} />,
                onClose: () => resolve(false),
            });
        });
};
