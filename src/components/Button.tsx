import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { useBusy } from '../hooks/useBusy';
import { RADIUS, SPACE } from '../theme/tokens';
import type { Palette, Tone } from '../theme/types';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

type Variant = 'go' | 'accent' | 'danger' | 'neutral' | 'wary' | 'link';

const VARIANTS: Record<Variant, { tone: Tone; fill?: keyof Palette; edge?: keyof Palette; glows?: boolean }> = {
    go: { tone: 'onFill', fill: 'positive', glows: true },
    accent: { tone: 'onFill', fill: 'accent' },
    danger: { tone: 'onFill', fill: 'danger' },
    neutral: { tone: 'ink', edge: 'outline' },
    wary: { tone: 'danger', edge: 'outline' },
    link: { tone: 'accent' },
};

interface ButtonProps {
    title: string;
    /** What is spoken, where the title alone would not tell two buttons apart. */
    label?: string;
    variant?: Variant;
    icon?: LucideIcon;
    large?: boolean;
    dimmed?: boolean;
    /** The button is busy for as long as a promise that this returns is pending. */
    onPress(): unknown;
}

const Button: React.FC<ButtonProps> = ({
    title,
    label = title,
    variant = 'neutral',
    icon,
    large = false,
    dimmed = false,
    onPress,
}) => {
    const { palette } = useLook();
    const [busy, handlePress] = useBusy(() => onPress());
    const { tone, fill, edge, glows } = VARIANTS[variant];
    return (
        <Tappable
            aria-label={label}
            aria-busy={busy}
            dimmed={dimmed}
            onPress={handlePress}
            style={[
                styles.pill,
                large && styles.large,
                fill && { backgroundColor: palette[fill] },
                edge && [styles.outlined, { borderColor: palette[edge] }],
                glows && !dimmed && { boxShadow: `0 5px 16px ${palette.glow}` },
            ]}>
            <View style={[styles.face, busy && styles.unseen]}>
                {icon && <Glyph icon={icon} tone={tone} size={large ? 'regular' : 'small'} />}
                <Words size={large ? 'large' : 'body'} weight="semibold" tone={tone} centered>
                    {title}
                </Words>
            </View>
            {busy && <ActivityIndicator aria-hidden color={palette[tone]} style={StyleSheet.absoluteFill} />}
        </Tappable>
    );
};

const styles = StyleSheet.create({
    pill: { borderRadius: RADIUS.button, paddingHorizontal: SPACE.base, paddingVertical: SPACE.hair, maxWidth: '100%' },
    large: { minHeight: 52, paddingHorizontal: SPACE.wide },
    outlined: { borderWidth: 1 },
    face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.hair * 2 },
    unseen: { opacity: 0 },
});

export default Button;
