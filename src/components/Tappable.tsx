import React from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET } from '../theme/tokens';

interface TappableProps extends Omit<PressableProps, 'style'> {
    /** Looks and reads as disabled but still answers a tap, so that it can say why. */
    dimmed?: boolean;
    style?: StyleProp<ViewStyle>;
}

const Tappable: React.FC<TappableProps> = ({ dimmed = false, role = 'button', style, ...rest }) => (
    <Pressable
        {...rest}
        role={role}
        aria-disabled={dimmed || undefined}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed, dimmed && styles.dimmed]}
    />
);

const styles = StyleSheet.create({
    target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
    dimmed: { opacity: 0.45 },
});

export default Tappable;
