import React from 'react';
import { COMMON } from '../constants/strings';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Words from './Words';

interface ConfirmationProps {
    text: string;
    verb: string;
    destructive?: boolean;
    onAnswer(agreed: boolean): void;
}

const Confirmation: React.FC<ConfirmationProps> = ({ text, verb, destructive = true, onAnswer }) => (
    <>
        <Words tone="inkSoft">{text}</Words>
        <ButtonRow>
            <Button title={COMMON.cancel} onPress={() => onAnswer(false)} />
            <Button title={verb} variant={destructive ? 'danger' : 'accent'} onPress={() => onAnswer(true)} />
        </ButtonRow>
    </>
);

export default Confirmation;
