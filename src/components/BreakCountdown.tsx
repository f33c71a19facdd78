import React from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERVIEW } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { useAttempt } from '../hooks/useAttempt';
import { useNow } from '../hooks/useNow';
import { RADIUS, SPACE } from '../theme/tokens';
import type { Schedule } from '../types/schedule';
import type { Period } from '../types/time';
import { namesText } from '../utils/scheduleText';
import { countdownText } from '../utils/timeText';
import Button from './Button';
import Row from './Row';
import Words from './Words';

interface BreakCountdownProps {
    period: Period;
    /** One tap on a shield can lift several. */
    schedules: Schedule[];
}

const BreakCountdown: React.FC<BreakCountdownProps> = ({ period, schedules }) => {
    const { palette } = useLook();
    const blocker = useBlocker();
    const attempt = useAttempt();
    const remaining = period.until - useNow(1000).now;
    const percentLeft = Math.max(0, Math.min(100, (100 * remaining) / (period.until - period.from)));
    const names = namesText(schedules.map(({ name }) => name));

    const handleEnd = () => Promise.all(schedules.map(({ id }) => attempt(() => blocker.endBreak(id))));

    return (
        <>
            <Row spread>
                <View style={styles.reading}>
                    <Words role="timer" size="large" weight="heavy" tone="accent" style={styles.digits}>
                        {OVERVIEW.timeLeft(countdownText(remaining))}
                    </Words>
                    <Words size="small" tone="inkSoft">
                        {names}
                    </Words>
                </View>
                <Button title={OVERVIEW.endBreak} label={OVERVIEW.endBreakOf(names)} onPress={handleEnd} />
            </Row>
            <View style={[styles.bar, { backgroundColor: palette.hairline }]}>
                <View style={[styles.bar, { backgroundColor: palette.accent, width: `${percentLeft}%` }]} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    reading: { flexGrow: 1, flexBasis: 120 },
    digits: { fontVariant: ['tabular-nums'] },
    bar: { height: SPACE.hair, borderRadius: RADIUS.pill },
});

export default BreakCountdown;
