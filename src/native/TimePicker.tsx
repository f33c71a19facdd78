import React from 'react';
import { TIME_STEP_MINUTES } from '../constants/limits';
import type { TimePickerProps } from '../types/ports';
import { minuteOfDay, startOfDate } from '../utils/localTime';
import WallClockPicker from './WallClockPicker';

// Any day but the epoch's: the native view reads a timestamp of 0 as "not set", and would show the present time.
const CARRIER_DAY = startOfDate('2001-01-15');

const TimePicker: React.FC<TimePickerProps> = ({ label, value, scheme, onChange }) => (
    <WallClockPicker
        mode="time"
        display="compact"
        minuteInterval={TIME_STEP_MINUTES}
        label={label}
        value={CARRIER_DAY + value}
        scheme={scheme}
        onChange={picked => onChange(minuteOfDay(picked))}
    />
);

export default TimePicker;
