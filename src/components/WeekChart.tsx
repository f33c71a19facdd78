import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CALENDAR, WEEK } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { type Bar, weekRows, type WeekWindow } from '../rules/week';
import { FIXED_SHAPE_FONT_SCALE, SPACE } from '../theme/tokens';
import { DAY_MINUTES, startOfDate, weekdayOf } from '../utils/localTime';
import { hourText, timeText } from '../utils/timeText';
import Card from './Card';
import Row from './Row';
import WeekBar from './WeekBar';
import WeekTrack from './WeekTrack';
import Words from './Words';

const AXIS_HOURS = [6, 12, 18];
const LABEL = { size: 'small', tone: 'inkSoft', maxFontSizeMultiplier: FIXED_SHAPE_FONT_SCALE } as const;
const TODAY_LABEL = { ...LABEL, tone: 'ink', weight: 'heavy' } as const;

const spokenDay = (weekday: number, bars: Bar[], uses24Hours: boolean): string => {
    const stretches = bars.map(({ kind, start, end }) => {
        const times = CALENDAR.range(timeText(start, uses24Hours), timeText(end, uses24Hours));
        return `${WEEK.kinds[kind]} ${end - start === DAY_MINUTES ? CALENDAR.allDay.toLowerCase() : times}`;
    });
    return `${CALENDAR.longDays[weekday]}: ${stretches.join(', ') || WEEK.emptyDay}`;
};

interface WeekChartProps {
    windows: WeekWindow[];
}

const WeekChart: React.FC<WeekChartProps> = ({ windows }) => {
    const today = useSnapshot(snapshot => snapshot.today);
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const rows = weekRows(windows, today);
    const todayWeekday = weekdayOf(startOfDate(today));
    const spoken = [WEEK.title, ...rows.map(({ weekday, bars }) => spokenDay(weekday, bars, uses24Hours))].join('. ');
    const kinds = [...new Set(rows.flatMap(({ bars }) => bars.map(({ kind }) => kind)))].filter(
        kind => kind !== 'window',
    );

    return (
        <Card accessible role="img" aria-label={spoken} style={styles.chart}>
            <Row spread>
                <Words weight="semibold" style={styles.grow}>
                    {WEEK.title}
                </Words>
                {kinds.map(kind => (
                    <Row key={kind} gap="hair">
                        <WeekBar kind={kind} style={styles.swatch} />
                        <Words {...LABEL}>{WEEK.kinds[kind]}</Words>
                    </Row>
                ))}
            </Row>
            <View style={styles.grid}>
                <View>
                    {rows.map(({ weekday }) => (
                        <Words key={weekday} {...(weekday === todayWeekday ? TODAY_LABEL : LABEL)}>
                            {CALENDAR.shortDays[weekday]}
                        </Words>
                    ))}
                    {/* Makes room for the hours beside it, at any text size. */}
                    <Words {...LABEL}> </Words>
                </View>
                <View style={styles.grow}>
                    <View style={[styles.grow, styles.tracks]}>
                        {rows.map(({ weekday, bars }) => (
                            <WeekTrack key={weekday} bars={bars} isToday={weekday === todayWeekday} />
                        ))}
                    </View>
                    <View style={styles.axis}>
                        {AXIS_HOURS.map(hour => (
                            <Words key={hour} {...LABEL} centered style={styles.hour}>
                                {hourText(hour, uses24Hours)}
                            </Words>
                        ))}
                    </View>
                </View>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    chart: { paddingBottom: SPACE.tight },
    grow: { flexGrow: 1 },
    swatch: { width: SPACE.base },
    grid: { flexDirection: 'row', gap: SPACE.tight },
    tracks: { justifyContent: 'space-around' },
    axis: { flexDirection: 'row', justifyContent: 'center' },
    hour: { minWidth: '25%' },
});

export default memo(WeekChart);
