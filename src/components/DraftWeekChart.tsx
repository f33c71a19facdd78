import React, { useDeferredValue, useMemo } from 'react';
import type { ScheduleDraft } from '../types/schedule';
import WeekChart from './WeekChart';

interface DraftWeekChartProps {
    draft: ScheduleDraft;
}

/** The week of one draft. It updates at low priority, so that it does not delay typing. */
const DraftWeekChart: React.FC<DraftWeekChartProps> = ({ draft }) => {
    const deferredDraft = useDeferredValue(draft);
    const windows = useMemo(() => [deferredDraft], [deferredDraft]);
    return <WeekChart windows={windows} />;
};

export default DraftWeekChart;
