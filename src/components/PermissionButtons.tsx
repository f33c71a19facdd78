import React from 'react';
import { PERMISSION } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { usePorts } from '../context/PortsContext';
import Button from './Button';
import ButtonRow from './ButtonRow';

const PermissionButtons: React.FC = () => {
    const { device } = usePorts();
    const blocker = useBlocker();
    return (
        <ButtonRow>
            <Button title={PERMISSION.retry} variant="accent" onPress={blocker.requestPermission} />
            <Button title={PERMISSION.openSettings} onPress={device.openSettings} />
        </ButtonRow>
    );
};

export default PermissionButtons;
