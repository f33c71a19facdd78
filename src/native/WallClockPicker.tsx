import DateTimePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker';
import React from 'react';
import { PALETTES } from '../theme/palettes';
import type { ColorScheme } from '../types/ports';
import type { LocalMinute } from '../types/time';
import { MINUTE_MS } from '../utils/localTime';

const toDate = (local: LocalMinute): Date => new Date(local * MINUTE_MS);

interface WallClockPickerProps extends Pick<IOSNativeProps, 'mode' | 'display' | 'minuteInterval' | 'style'> {
    label: string;
    value: LocalMinute;
    range?: { earliest: LocalMinute; latest: LocalMinute };
    scheme: ColorScheme;
    onChange(value: LocalMinute): void;
}

/** The system picker, pinned to UTC, where no time is skipped or repeated and travel moves nothing. */
const WallClockPicker: React.FC<WallClockPickerProps> = ({ label, value, range, scheme, onChange, ...shape }) => (
    <DateTimePicker
        {...shape}
        accessibilityLabel={label}
        timeZoneName="UTC"
        value={toDate(value)}
        minimumDate={range && toDate(range.earliest)}
        maximumDate={range && toDate(range.latest)}
        themeVariant={scheme}
        accentColor={PALETTES[scheme].accent}
        onValueChange={(_, date) => onChange(Math.floor(date.getTime() / MINUTE_MS))}
    />
);

export default WallClockPicker;
