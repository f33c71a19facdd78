import React from 'react';
import { StyleSheet } from 'react-native';
import type { DatePickerProps } from '../types/ports';
import { DAY_MINUTES, dateOf, startOfDate } from '../utils/localTime';
import WallClockPicker from './WallClockPicker';

const DatePicker: React.FC<DatePickerProps> = ({ label, value, earliest, latest, scheme, onChange }) => (
    <WallClockPicker
        mode="date"
        display="inline"
        style={styles.calendar}
        label={label}
        value={startOfDate(value) + DAY_MINUTES / 2}
        range={{ earliest: startOfDate(earliest), latest: startOfDate(latest) + DAY_MINUTES - 1 }}
        scheme={scheme}
        onChange={picked => onChange(dateOf(picked))}
    />
);

const styles = StyleSheet.create({
    calendar: { alignSelf: 'center', maxWidth: 320 },
});

export default DatePicker;
