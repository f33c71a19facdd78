import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import type { Bar } from '../rules/week';
import { isDeepEqual } from '../utils/keepUnchanged';
import { toDayPercentage } from '../utils/localTime';
import NowLine from './NowLine';
import WeekBar from './WeekBar';

interface WeekTrackProps {
    bars: Bar[];
    isToday: boolean;
}

/** One day of the week chart. */
const WeekTrack: React.FC<WeekTrackProps> = ({ bars, isToday }) => {
    const { palette } = useLook();
    return (
        <View style={[styles.track, { backgroundColor: palette.canvas }]}>
            {bars.map(({ kind, start, end }) => (
                <WeekBar
                    key={`${kind}${start}`}
                    kind={kind}
                    style={[styles.bar, { left: toDayPercentage(start), width: toDayPercentage(end - start) }]}
                />
            ))}
            {isToday && <NowLine />}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { height: 10, borderRadius: 3 },
    bar: { position: 'absolute' },
});

export default memo(WeekTrack, isDeepEqual);
