import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { RADIUS, SPACE } from '../theme/tokens';
import type { Tone } from '../theme/types';
import Glyph from './Glyph';
import Mark from './Mark';
import Words from './Words';

interface HeroProps {
    title: string;
    text: string;
    tone?: Tone;
    icon?: LucideIcon;
    /** Draws a smaller mark. */
    compact?: boolean;
}

/** The mark in its ripple, over a title and one sentence. */
const Hero: React.FC<HeroProps> = ({ title, text, tone = 'positive', icon, compact = false }) => {
    const { palette } = useLook();
    const ripple = [styles.ripple, { borderColor: palette.hairline }];
    return (
        <View style={styles.hero}>
            <View style={ripple}>
                <View style={[ripple, { backgroundColor: palette.surface }]}>
                    <Mark size={compact ? 40 : 88} color={palette[tone]}>
                        {icon && <Glyph icon={icon} tone={tone} size="large" />}
                    </Mark>
                </View>
            </View>
            <Words role="heading" size="title" weight="heavy" centered>
                {title}
            </Words>
            <Words size="large" tone="inkSoft" centered>
                {text}
            </Words>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: { alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.tight },
    ripple: { padding: SPACE.tight, borderWidth: 1, borderRadius: RADIUS.pill },
});

export default Hero;
