import React from 'react';
import { useSimulated } from '../simulator/SimulatorContext';
import AppPicker from './AppPicker';
import PermissionPrompt from './PermissionPrompt';
import PurchaseSheet from './PurchaseSheet';

const PresentedSheet: React.FC = () => {
    const sheet = useSimulated(simulator => simulator.shownSheet());
    switch (sheet?.kind) {
        case 'permission':
            return <PermissionPrompt onAnswer={sheet.answer} />;
        case 'purchase':
            return <PurchaseSheet onAnswer={sheet.answer} />;
        case 'picker':
            return <AppPicker current={sheet.current} onAnswer={sheet.answer} />;
        default:
            return null;
    }
};

export default PresentedSheet;
