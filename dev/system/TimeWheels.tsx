import React from 'react';
import { TIME_STEP_MINUTES } from '../../src/constants/limits';
import { CALENDAR } from '../../src/constants/strings';
import Wheel from './Wheel';
import styles from './Wheel.module.css';

const twoDigitSteps = (length: number, step: number) =>
    Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

/** `step` is the minutes that one row is worth. */
const MINUTES = {
    label: 'Minute',
    step: TIME_STEP_MINUTES,
    rows: twoDigitSteps(60 / TIME_STEP_MINUTES, TIME_STEP_MINUTES),
};
const WHEELS_24 = [{ label: 'Hour', step: 60, rows: twoDigitSteps(24, 1) }, MINUTES];
const WHEELS_12 = [
    { label: 'Hour', step: 60, rows: Array.from({ length: 12 }, (_, hour) => String(hour || 12)) },
    MINUTES,
    { label: 'AM or PM', step: 12 * 60, rows: [CALENDAR.beforeNoon, CALENDAR.afterNoon] },
];

interface TimeWheelsProps {
    value: number;
    uses24Hours: boolean;
    onChange(value: number): void;
}

const TimeWheels: React.FC<TimeWheelsProps> = ({ value, uses24Hours, onChange }) => (
    <div className={styles.wheels}>
        {(uses24Hours ? WHEELS_24 : WHEELS_12).map(({ label, step, rows }) => {
            const index = Math.floor(value / step) % rows.length;
            return (
                <Wheel
                    key={label}
                    label={label}
                    rows={rows}
                    index={index}
                    onChange={chosen => onChange(value + (chosen - index) * step)}
                />
            );
        })}
    </div>
);

export default TimeWheels;
