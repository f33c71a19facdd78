import type { LucideIcon } from 'lucide-react-native';
import React, { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/types';
import Glyph from './Glyph';
import Tappable from './Tappable';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    tone?: Tone;
    dimmed?: boolean;
    onPress(): void;
}

const IconButton: React.FC<IconButtonProps> = ({ icon, label, tone = 'ink', dimmed = false, onPress }) => (
    <Tappable aria-label={label} dimmed={dimmed} onPress={() => onPress()} style={styles.button}>
        <Glyph icon={icon} tone={tone} size="large" />
    </Tappable>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
});

export default memo(IconButton);
