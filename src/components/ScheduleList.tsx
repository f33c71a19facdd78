import React, { memo } from 'react';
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

const renderCard = ({ item }: { item: ScheduleView }) => <ScheduleCard card={item} />;
const getCardKey = ({ schedule }: ScheduleView) => schedule.id;

const ListHeader = memo(() => (
    <View style={styles.header}>
        <TroubleBanners />
        <OverviewPanel />
        <WeekOverview />
    </View>
));

const ScheduleList: React.FC = () => {
    const { bottom } = useSafeAreaInsets();
    const cards = useSnapshot(snapshot => snapshot.cards);
    return (
        <Appear style={styles.container}>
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
        </Appear>
    );
};

const styles = StyleSheet.create({
    container: { flex: 1 },
    list: { paddingHorizontal: SPACE.tight },
    header: { gap: SPACE.base, paddingTop: SPACE.base },
});

export default ScheduleList;
