import Wrench from 'lucide-react-native/icons/wrench';
import React from 'react';
import { AccessibilityInfo } from 'react-native';
import { COMMON, NOTICES } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useNotify } from '../context/NoticeContext';
import Button from './Button';

interface RepairButtonProps {
    /** What it repairs, for VoiceOver. */
    subject: string;
}

const RepairButton: React.FC<RepairButtonProps> = ({ subject }) => {
    const blocker = useBlocker();
    const dialog = useDialog();
    const notify = useNotify();

    const handleRepair = async () => {
        if (await blocker.repair()) {
            // Others see the warning go.
            AccessibilityInfo.announceForAccessibility(NOTICES.repaired);
        } else {
            dialog.close();
            notify({ text: NOTICES.notRepaired, kind: 'warning' });
        }
    };

    return (
        <Button
            title={COMMON.repair}
            label={`${COMMON.repair} ${subject}`}
            variant="accent"
            icon={Wrench}
            onPress={handleRepair}
        />
    );
};

export default RepairButton;
