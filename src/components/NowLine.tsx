import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { useNow } from '../hooks/useNow';
import { MINUTE_MS, minuteOfDay, toDayPercentage, toLocal } from '../utils/localTime';

/** About one point of the row. */
const STEP_MS = 5 * MINUTE_MS;

const NowLine: React.FC = () => {
    const { palette } = useLook();
    const minute = minuteOfDay(toLocal(useNow(STEP_MS)));
    return <View style={[styles.line, { backgroundColor: palette.ink, left: toDayPercentage(minute) }]} />;
};

const styles = StyleSheet.create({
    line: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1, borderRadius: 1 },
});

export default NowLine;
