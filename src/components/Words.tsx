import React, { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useLook } from '../context/LookContext';
import { FONT_SIZE, FONT_WEIGHT } from '../theme/tokens';
import type { Tone } from '../theme/types';

const LINE_SPACING = 1.3;

/** Above this scale a title wraps mid-word on a 320-point screen. */
const MAX_TITLE_SCALE = 1.7;

interface WordsProps extends TextProps {
    size?: keyof typeof FONT_SIZE;
    weight?: keyof typeof FONT_WEIGHT;
    tone?: Tone;
    centered?: boolean;
}

const Words: React.FC<WordsProps> = ({
    size = 'body',
    weight = 'regular',
    tone = 'ink',
    centered = false,
    style,
    ...rest
}) => {
    const { palette } = useLook();
    const font = {
        color: palette[tone],
        fontSize: FONT_SIZE[size],
        fontWeight: FONT_WEIGHT[weight],
        lineHeight: Math.round(FONT_SIZE[size] * LINE_SPACING),
    };
    return (
        <Text
            maxFontSizeMultiplier={size === 'title' ? MAX_TITLE_SCALE : undefined}
            {...rest}
            style={[styles.words, centered && styles.centered, font, style]}
        />
    );
};

const styles = StyleSheet.create({
    // Left even for a right-to-left name, so that it lines up with the lines around it.
    words: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
    centered: { textAlign: 'center' },
});

export default memo(Words);
