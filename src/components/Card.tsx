import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLook } from '../context/LookContext';
import { RADIUS, SPACE } from '../theme/tokens';
import type { Palette } from '../theme/types';

interface CardProps extends ViewProps {
    edge?: keyof Palette;
    /** The children reach its edges, and bring their own padding. */
    flush?: boolean;
}

const Card: React.FC<CardProps> = ({ edge = 'hairline', flush = false, style, ...rest }) => {
    const { palette } = useLook();
    const colors = {
        backgroundColor: palette.surface,
        borderColor: palette[edge],
        boxShadow: `0 1px 3px ${palette.shadow}`,
    };
    return <View {...rest} style={[styles.card, !flush && styles.padded, colors, style]} />;
};

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, borderWidth: 1 },
    padded: { padding: SPACE.base, gap: SPACE.tight },
});

export default Card;
