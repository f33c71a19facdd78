import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { FIXED_SHAPE_FONT_SCALE, RADIUS } from '../theme/tokens';
import type { Tone } from '../theme/types';
import Words from './Words';

interface BadgeProps {
    text: string;
    tone: Tone;
}

const Badge: React.FC<BadgeProps> = ({ text, tone }) => (
    <View style={[styles.badge, { borderColor: useLook().palette[tone] }]}>
        <Words size="small" weight="semibold" tone={tone} maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {text}
        </Words>
    </View>
);

const styles = StyleSheet.create({
    badge: { borderWidth: 1, borderRadius: RADIUS.tag, paddingHorizontal: 6 },
});

export default Badge;
