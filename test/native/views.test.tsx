import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import Backdrop from '../../src/native/Backdrop';
import DatePicker from '../../src/native/DatePicker';
import TimePicker from '../../src/native/TimePicker';

// The libraries' own JavaScript runs, so these are the props and events of the native views.
const nativePicker = () => screen.getByLabelText('When');

const turnTo = (timestamp: number) => fireEvent(nativePicker(), 'change', { nativeEvent: { timestamp } });

const utc = (timestamp: number) => new Date(timestamp).toISOString();

const onChange = jest.fn();

describe('the time picker', () => {
    it.each([
        [0, 'T00:00'],
        [150, 'T02:30'],
        [1435, 'T23:55'],
    ])('shows minute %d in UTC, in steps of five', (value, time) => {
        render(<TimePicker label="When" value={value} scheme="light" onChange={onChange} />);
        const { props } = nativePicker();
        expect(props).toMatchObject({ mode: 'time', timeZoneName: 'UTC', minuteInterval: 5, themeVariant: 'light' });
        expect(utc(props.date)).toContain(time);
        expect(props.date).not.toBe(0);
    });

    it('gives minutes after midnight, even when the wheel rolls into another day', () => {
        render(<TimePicker label="When" value={0} scheme="dark" onChange={onChange} />);
        turnTo(nativePicker().props.date - 5 * 60_000);
        expect(onChange).toHaveBeenLastCalledWith(1435);
    });
});

describe('the date picker', () => {
    beforeEach(() => {
        const range = { earliest: '2026-03-08', latest: '2026-11-01' };
        render(<DatePicker label="When" value="2026-03-29" {...range} scheme="dark" onChange={onChange} />);
    });

    it('offers the whole of the first and last days', () => {
        const { date, minimumDate, maximumDate, timeZoneName, displayIOS } = nativePicker().props;
        expect([timeZoneName, displayIOS]).toEqual(['UTC', 'inline']);
        expect(utc(date)).toContain('2026-03-29');
        expect(utc(minimumDate)).toContain('2026-03-08T00:00');
        expect(utc(maximumDate)).toContain('2026-11-01T23:59');
    });

    it.each(['00:00', '23:59'])('gives the day that was tapped, at %s too', time => {
        turnTo(Date.parse(`2026-11-01T${time}:00Z`));
        expect(onChange).toHaveBeenLastCalledWith('2026-11-01');
    });
});

describe('the backdrop', () => {
    it.each(['dark', 'light'] as const)('is a childless %s blur that takes no touches', scheme => {
        render(<Backdrop scheme={scheme} />);
        expect(screen.toJSON()).toMatchObject({ props: { blurType: scheme, pointerEvents: 'none' }, children: null });
    });
});
