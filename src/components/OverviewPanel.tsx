import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERVIEW } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import type { Tone } from '../theme/types';
import type { Snapshot } from '../types/snapshot';
import { itemsText } from '../utils/scheduleText';
import { dayTimeText, timeText } from '../utils/timeText';
import Card from './Card';
import Divider from './Divider';
import Glyph from './Glyph';
import Mark from './Mark';
import Row from './Row';
import RunningBreaks from './RunningBreaks';
import Words from './Words';

interface Summary {
    headline: string;
    detail: string;
    tone: Tone;
    icon?: LucideIcon;
}

const summarize = ({ status, overview, cards, today, uses24Hours }: Snapshot): Summary => {
    const items = itemsText(status.shieldedNow);
    const headline = items ? OVERVIEW.shielded(items) : OVERVIEW.nothingShielded;
    const { shieldingUntil, next } = overview;
    if (status.authorization !== 'approved') {
        return { headline, detail: OVERVIEW.noPermission, tone: 'caution', icon: ShieldOff };
    }
    if (status.mismatches.length > 0) {
        return { headline, detail: OVERVIEW.needsRepair, tone: 'danger', icon: TriangleAlert };
    }
    if (items && shieldingUntil !== null) {
        return { headline, detail: OVERVIEW.until(timeText(shieldingUntil, uses24Hours)), tone: 'positive' };
    }
    if (cards.some(card => card.runningBreak)) {
        const detail = next
            ? OVERVIEW.shieldsReturn(dayTimeText(next.at, today, uses24Hours))
            : OVERVIEW.nothingPlanned;
        return { headline: OVERVIEW.onBreak, detail, tone: 'accent', icon: Coffee };
    }
    const detail = next ? OVERVIEW.next(dayTimeText(next.at, today, uses24Hours), next.name) : OVERVIEW.nothingPlanned;
    return { headline, detail, tone: 'inkSoft' };
};

/** What iOS is shielding at this moment, as it reports it. */
const OverviewPanel: React.FC = () => {
    const { palette } = useLook();
    const snapshot = useSnapshot(whole => whole);
    const { headline, detail, tone, icon } = summarize(snapshot);
    const { breaksLeft } = snapshot.overview;
    return (
        <Card role="region" aria-label={OVERVIEW.label} edge={tone === 'positive' ? tone : 'hairline'}>
            <Row spread gap="base">
                <Mark size={68} color={palette[tone]}>
                    {icon && <Glyph icon={icon} tone={tone} size="large" />}
                </Mark>
                <View accessible style={styles.summary}>
                    <Words size="title" weight="heavy">
                        {headline}
                    </Words>
                    <Words weight="semibold" tone={tone}>
                        {detail}
                    </Words>
                </View>
            </Row>
            <RunningBreaks />
            {breaksLeft && (
                <>
                    <Divider />
                    <Row>
                        <Glyph icon={Coffee} tone="inkSoft" size="small" />
                        <Words tone="inkSoft">{OVERVIEW.breaksLeft(breaksLeft.fewest, breaksLeft.most)}</Words>
                    </Row>
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    summary: { flexGrow: 1, flexBasis: 160, gap: 2 },
});

export default OverviewPanel;
