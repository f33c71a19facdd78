import React, { useDeferredValue, useMemo } from 'react';
import { useSnapshot } from '../context/BlockerContext';
import { selectWeekWindows } from '../rules/week';
import WeekChart from './WeekChart';

/** The week of all enabled schedules. It updates at low priority, so that it never delays a card's response. */
const WeekOverview: React.FC = () => {
    const cards = useDeferredValue(useSnapshot(snapshot => snapshot.cards));
    const pro = useSnapshot(snapshot => snapshot.pro);
    const windows = useMemo(
        () => selectWeekWindows({ schedules: cards.map(card => card.schedule), pro }),
        [cards, pro],
    );
    return <WeekChart windows={windows} />;
};

export default WeekOverview;
