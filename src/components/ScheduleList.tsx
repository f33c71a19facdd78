import React, { memo, useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from '../context/BlockerContext';
import { SPACE, VISIBLE_CARD_COUNT } from '../theme/tokens';
import type { ScheduleView } from '../types/snapshot';
import Appear from './Appear';
import OverviewPanel from './OverviewPanel';
import ScheduleCard from './ScheduleCard';
import TroubleBanners from './TroubleBanners';
import WeekOverview from './WeekOverview';

const getCardKey = ({ schedule }: ScheduleView) => schedule.id;

const ListHeader = memo(() => (
    <View style={styles.header}>
        <TroubleBanners />
        <OverviewPanel />
        <WeekOverview />
    </View>
));

interface ScheduleListProps {
    /** The schedules present at launch, whose cards show without an entrance animation. */
    initialIds: ReadonlySet<string>;
}

const ScheduleList: React.FC<ScheduleListProps> = ({ initialIds }) => {
    const { bottom } = useSafeAreaInsets();
    const cards = useSnapshot(snapshot => snapshot.cards);
    const renderCard = useCallback(
        ({ item }: { item: ScheduleView }) => {
            const card = <ScheduleCard card={item} />;
            return initialIds.has(item.schedule.id) ? card : <Appear>{card}</Appear>;
        },
        [initialIds],
    );

    return (
        <FlatList
            data={cards}
            renderItem={renderCard}
            keyExtractor={getCardKey}
            initialNumToRender={VISIBLE_CARD_COUNT}
            // A batch blocks taps while it renders.
            maxToRenderPerBatch={4}
            windowSize={5}
            // Without this, every mounted cell re-renders when one card changes.
            strictMode
            contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACE.base }]}
            ListHeaderComponent={ListHeader}
        />
    );
};

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.tight },
    header: { gap: SPACE.base, paddingTop: SPACE.base },
});

export default ScheduleList;
