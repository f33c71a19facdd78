import type { LucideIcon } from 'lucide-react-native';
import React, { memo } from 'react';
import { useLook } from '../context/LookContext';
import { ICON_SIZE } from '../theme/tokens';
import type { Tone } from '../theme/types';

interface GlyphProps {
    icon: LucideIcon;
    tone?: Tone;
    size?: keyof typeof ICON_SIZE;
}

const Glyph: React.FC<GlyphProps> = ({ icon: Drawing, tone = 'ink', size = 'regular' }) => {
    const { palette } = useLook();
    return <Drawing aria-hidden color={palette[tone]} size={ICON_SIZE[size]} />;
};

export default memo(Glyph);
