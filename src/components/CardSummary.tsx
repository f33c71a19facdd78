import React, { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CARD, COMMON } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { SPACE } from '../theme/tokens';
import type { Schedule } from '../types/schedule';
import { daysText, itemsText, windowText } from '../utils/scheduleText';
import { countItems } from '../utils/selection';
import Badge from './Badge';
import Row from './Row';
import Tappable from './Tappable';
import Words from './Words';

interface CardSummaryProps {
    schedule: Schedule;
    /** Differs from `schedule.strict` after a refund. */
    strict: boolean;
    onPress(): void;
}

const CardSummary: React.FC<CardSummaryProps> = ({ schedule, strict, onPress }) => {
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const timing = `${daysText(schedule.days)} · ${windowText(schedule, uses24Hours)}`;
    const itemCounts = itemsText(countItems(schedule));
    const details = [timing, itemCounts, ...(strict ? [COMMON.strict] : [])].join(', ');
    return (
        <Tappable aria-label={CARD.edit(schedule.name, details)} onPress={onPress} style={styles.summary}>
            <Row style={styles.heading}>
                <Words size="large" weight="semibold">
                    {schedule.name}
                </Words>
                {strict && <Badge text={COMMON.strict} tone="caution" />}
            </Row>
            <Words>{timing}</Words>
            <Words size="small" tone="inkSoft">
                {itemCounts}
            </Words>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    summary: { flex: 1, gap: 2, padding: SPACE.base, paddingRight: SPACE.tight },
    heading: { flexWrap: 'wrap' },
});

export default memo(CardSummary);
