import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLook } from '../context/LookContext';
import type { BarKind } from '../rules/week';

interface WeekBarProps extends Pick<ViewProps, 'style'> {
    kind: BarKind;
}

/** Each kind differs in shape as well as colour: solid, struck through, or hollow. */
const WeekBar: React.FC<WeekBarProps> = ({ kind, style }) => {
    const { palette } = useLook();
    const looks = {
        window: { backgroundColor: palette.positive },
        strict: { backgroundColor: palette.caution },
        paused: [styles.hollow, { borderColor: palette.outline }],
    };
    return (
        <View style={[styles.bar, looks[kind], style]}>
            {kind === 'strict' && <View style={[styles.stroke, { backgroundColor: palette.onFill }]} />}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { height: 10, minWidth: 3, borderRadius: 3, justifyContent: 'center' },
    hollow: { borderWidth: 1 },
    stroke: { height: 2, marginHorizontal: 1 },
});

export default WeekBar;
