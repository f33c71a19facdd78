import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React, { useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { CALENDAR } from '../../src/constants/strings';
import type { DatePickerProps } from '../../src/types/ports';
import type { LocalDate } from '../../src/types/time';
import { addDays } from '../../src/utils/localTime';
import styles from './DatePicker.module.css';

const COLUMNS = [1, 2, 3, 4, 5, 6, 0];
const DAYS_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

const monthAround = (date: LocalDate): LocalDate[] => {
    const day = dayjs.utc(date);
    return Array.from({ length: day.daysInMonth() }, (_, index) => addDays(date, index + 1 - day.date()));
};

const DatePicker: React.FC<DatePickerProps> = ({ label, value, earliest, latest, scheme, onChange }) => {
    // The cursor is the day that Tab lands on. Its month is shown, until the value changes.
    const [browsing, setBrowsing] = useState({ from: value, cursor: value });
    const cursor = browsing.from === value ? browsing.cursor : value;
    const cursorButton = useRef<HTMLButtonElement>(null);
    const dates = monthAround(cursor);
    const [dayBefore, dayAfter] = [addDays(dates[0], -1), addDays(dates[0], dates.length)];
    const isAllowed = (date: LocalDate) => earliest <= date && date <= latest;

    const handleBrowse = (date: LocalDate) => {
        if (isAllowed(date)) {
            setBrowsing({ from: value, cursor: date });
        }
    };

    const handleChoose = (date: LocalDate) => {
        setBrowsing({ from: date, cursor: date });
        onChange(date);
    };

    const handleKeyDown = (event: React.KeyboardEvent) => {
        if (event.key in DAYS_BY_KEY) {
            event.preventDefault();
            flushSync(() => handleBrowse(addDays(cursor, DAYS_BY_KEY[event.key])));
            cursorButton.current?.focus();
        }
    };

    return (
        <div className={styles.calendar} data-scheme={scheme} role="group" aria-label={label}>
            <div className={styles.month}>
                <span aria-live="polite">{dayjs.utc(cursor).format('MMMM YYYY')}</span>
                <button
                    aria-label="Previous month"
                    aria-disabled={!isAllowed(dayBefore)}
                    onClick={() => handleBrowse(dayBefore)}>
                    <ChevronLeft />
                </button>
                <button
                    aria-label="Next month"
                    aria-disabled={!isAllowed(dayAfter)}
                    onClick={() => handleBrowse(dayAfter)}>
                    <ChevronRight />
                </button>
            </div>
            <div className={styles.days} onKeyDown={handleKeyDown}>
                {COLUMNS.map(weekday => (
                    <small key={weekday} aria-hidden>
                        {CALENDAR.shortDays[weekday]}
                    </small>
                ))}
                {dates.map((date, index) => (
                    <button
                        key={date}
                        ref={date === cursor ? cursorButton : null}
                        style={{ gridColumn: COLUMNS.indexOf(dayjs.utc(date).day()) + 1 }}
                        tabIndex={date === cursor ? 0 : -1}
                        disabled={!isAllowed(date)}
                        aria-label={dayjs.utc(date).format('dddd D MMMM YYYY')}
                        aria-pressed={date === value}
                        onClick={() => handleChoose(date)}>
                        {index + 1}
                    </button>
                ))}
            </div>
        </div>
    );
};

export default DatePicker;
