import React from 'react';
import { useSnapshot } from '../context/BlockerContext';
import BreakCountdown from './BreakCountdown';

/** One countdown for each break, however many schedules it lifted. */
const RunningBreaks: React.FC = () => {
    const cards = useSnapshot(snapshot => snapshot.cards);
    const periods = new Map(
        cards.flatMap(({ runningBreak }) => (runningBreak ? [[runningBreak.until, runningBreak]] : [])),
    );
    return [...periods].map(([until, period]) => (
        <BreakCountdown
            key={until}
            period={period}
            schedules={cards.filter(card => card.runningBreak?.until === until).map(card => card.schedule)}
        />
    ));
};

export default RunningBreaks;
