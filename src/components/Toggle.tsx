import React from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLook } from '../context/LookContext';
import { RADIUS } from '../theme/tokens';
import Tappable from './Tappable';

const THUMB = 27;
const TRAVEL = 20;
const RIM = 2;

interface ToggleProps {
    label: string;
    on: boolean;
    dimmed?: boolean;
    onChange(on: boolean): void;
}

const Toggle: React.FC<ToggleProps> = ({ label, on, dimmed = false, onChange }) => {
    const { palette, motionMs } = useLook();
    const track = {
        backgroundColor: on ? palette.switchOn : palette.outline,
        transitionProperty: 'backgroundColor',
        transitionDuration: motionMs,
    } as const;
    const thumb = {
        backgroundColor: palette.switchThumb,
        transform: [{ translateX: on ? TRAVEL : 0 }],
        transitionProperty: 'transform',
        transitionDuration: motionMs,
    } as const;
    return (
        <Tappable role="switch" aria-label={label} aria-checked={on} dimmed={dimmed} onPress={() => onChange(!on)}>
            <Animated.View style={[styles.track, track]}>
                <Animated.View style={[styles.thumb, thumb]} />
            </Animated.View>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    track: { width: THUMB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: RADIUS.pill },
    thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.pill },
});

export default Toggle;
