import React from 'react';
import Mark from '../../src/components/Mark';
import { DARK_PALETTE } from '../../src/theme/dark';

interface StillhourMarkProps {
    size: number;
}

const StillhourMark: React.FC<StillhourMarkProps> = ({ size }) => <Mark size={size} color={DARK_PALETTE.positive} />;

export default StillhourMark;
