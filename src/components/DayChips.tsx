import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CALENDAR, EDITOR } from '../constants/strings';
import { useLook } from '../context/LookContext';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import { MONDAY_FIRST } from '../utils/localTime';
import Tappable from './Tappable';
import Words from './Words';

interface DayChipsProps {
    days: number[];
    onChange(days: number[]): void;
}

const DayChips: React.FC<DayChipsProps> = ({ days, onChange }) => {
    const { palette } = useLook();
    const solid = { backgroundColor: palette.positive, borderColor: palette.positive };
    return (
        <View role="group" aria-label={EDITOR.days} style={styles.week}>
            {MONDAY_FIRST.map(day => {
                const on = days.includes(day);
                const handlePress = () => onChange(on ? days.filter(other => other !== day) : [...days, day].sort());
                return (
                    <Tappable
                        key={day}
                        role="checkbox"
                        aria-label={CALENDAR.longDays[day]}
                        aria-checked={on}
                        onPress={handlePress}
                        style={styles.cell}>
                        <View style={[styles.chip, on ? solid : { borderColor: palette.outline }]}>
                            <Words
                                size="small"
                                weight="heavy"
                                tone={on ? 'onFill' : 'inkSoft'}
                                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                                {CALENDAR.shortDays[day][0]}
                            </Words>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    week: { flexDirection: 'row', marginHorizontal: 2 - SPACE.base },
    // Seven full targets fit the narrowest phone only by sharing a point at each side.
    cell: { flex: 1, alignItems: 'center', marginHorizontal: -1 },
    chip: {
        width: 38,
        height: 38,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
});

export default DayChips;
