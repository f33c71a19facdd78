import React from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from '../context/BlockerContext';
import { SPACE } from '../theme/tokens';
import type { ScheduleView } from '../types/snapshot';
import OverviewPanel from './OverviewPanel';
import ScheduleCard from './ScheduleCard';
import TroubleBanners from './TroubleBanners';
import WeekChart from './WeekChart';

const CARDS_ON_FIRST_SCREEN = 3;

const renderCard = ({ item }: { item: ScheduleView }) => <ScheduleCard card={item} />;
const keyOf = ({ schedule }: ScheduleView) => schedule.id;

const ScheduleList: React.FC = () => {
    const { bottom } = useSafeAreaInsets();
    const cards = useSnapshot(snapshot => snapshot.cards);
    const windows = cards
        .filter(({ schedule, nextAt }) => schedule.enabled && nextAt !== null)
        .map(({ schedule, strict }) => ({ ...schedule, strict }));
    return (
        <FlatList
            data={cards}
            renderItem={renderCard}
            keyExtractor={keyOf}
            initialNumToRender={CARDS_ON_FIRST_SCREEN}
            windowSize={5}
            contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACE.base }]}
            ListHeaderComponent={
                <View style={styles.header}>
                    <TroubleBanners />
                    <OverviewPanel />
                    <WeekChart windows={windows} />
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    list: { paddingHorizontal: SPACE.tight },
    header: { gap: SPACE.base, paddingTop: SPACE.base },
});

export default ScheduleList;
