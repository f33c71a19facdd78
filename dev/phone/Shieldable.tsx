import React from 'react';
import type { Target } from '../../test/standIns/shieldSettings';
import { useSimulated } from '../simulator/SimulatorContext';
import Shield from './Shield';

interface ShieldableProps {
    target: Target;
    children: React.ReactNode;
    onClose(): void;
}

const Shieldable: React.FC<ShieldableProps> = ({ target, children, onClose }) => {
    const shielded = useSimulated(({ phone }) => phone.settings.isShielded(target));
    return shielded ? <Shield target={target} onClose={onClose} /> : children;
};

export default Shieldable;
