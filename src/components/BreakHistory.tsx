import React from 'react';
import { StyleSheet, View } from 'react-native';
import { FREE_BREAK_RULE } from '../constants/limits';
import { CALENDAR, COUNTS, HISTORY } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { useCard } from '../hooks/useCard';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import { startOfDate, weekdayOf } from '../utils/localTime';
import Words from './Words';

interface BreakHistoryProps {
    id: string;
}

const BreakHistory: React.FC<BreakHistoryProps> = ({ id }) => {
    const { palette } = useLook();
    const todayWeekday = useSnapshot(({ today }) => weekdayOf(startOfDate(today)));
    const counts = useCard(id)?.breakHistory ?? [];
    const fullHeight = Math.max(FREE_BREAK_RULE.breaksPerDay, ...counts);
    return (
        <>
            <Words tone="inkSoft">{HISTORY.total(counts.reduce((sum, count) => sum + count, 0))}</Words>
            <View style={styles.chart}>
                {counts.map((count, index) => {
                    const weekday = (todayWeekday + 1 + index) % 7;
                    const isToday = weekday === todayWeekday;
                    const spoken = `${isToday ? CALENDAR.today : CALENDAR.longDays[weekday]}: ${COUNTS.breaks(count)}`;
                    return (
                        <View key={weekday} accessible role="img" aria-label={spoken} style={styles.day}>
                            <Words weight="semibold" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                                {count}
                            </Words>
                            <View style={[styles.track, { backgroundColor: palette.canvas }]}>
                                <View
                                    style={{
                                        backgroundColor: palette.accent,
                                        height: `${(100 * count) / fullHeight}%`,
                                    }}
                                />
                            </View>
                            <Words
                                size="small"
                                weight={isToday ? 'heavy' : 'regular'}
                                tone={isToday ? 'ink' : 'inkSoft'}
                                maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                                {CALENDAR.shortDays[weekday].slice(0, 2)}
                            </Words>
                        </View>
                    );
                })}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    chart: { flexDirection: 'row' },
    day: { flexGrow: 1, alignItems: 'center', gap: SPACE.hair },
    track: { width: SPACE.roomy, height: 96, justifyContent: 'flex-end', borderRadius: RADIUS.tag, overflow: 'hidden' },
});

export default BreakHistory;
