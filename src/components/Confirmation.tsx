import React, { useState } from 'react';
import { COMMON } from '../constants/strings';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Words from './Words';

interface ConfirmationProps {
    text: string;
    verb: string;
    destructive?: boolean;
    /** While a promise that this returns is pending, the confirm button is busy and Cancel is disabled. */
    onConfirm(): unknown;
    onCancel(): void;
}

const Confirmation: React.FC<ConfirmationProps> = ({ text, verb, destructive = true, onConfirm, onCancel }) => {
    const [isPending, setIsPending] = useState(false);

    const handleConfirm = async () => {
        setIsPending(true);
        await onConfirm();
        setIsPending(false);
    };

    return (
        <>
            <Words tone="inkSoft">{text}</Words>
            <ButtonRow>
                <Button title={COMMON.cancel} dimmed={isPending} onPress={onCancel} />
                <Button title={verb} variant={destructive ? 'danger' : 'accent'} onPress={handleConfirm} />
            </ButtonRow>
        </>
    );
};

export default Confirmation;
