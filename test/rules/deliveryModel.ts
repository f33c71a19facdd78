import type { DailySpan } from '../../src/types/time';
import { range } from './samples';

const SAMPLED_MINUTES = range((3 * 1440) / 5).map(step => step * 5);

/** The day on which the run that contains `minute` began, or null between runs. */
const getRunIndex = ({ start, length }: DailySpan, minute: number): number | null => {
    const day = Math.floor((minute - start) / 1440);
    return minute < day * 1440 + start + length ? day : null;
};

/**
 * Tries every sleep between 5-minute steps of three days. iOS sends no callback after a sleep that ends with every
 * monitor in the same run as when it began, so such a sleep hides any change to one of `spans`.
 */
export const findHidingSleep = (monitors: DailySpan[], spans: DailySpan[]): { from: number; until: number } | null => {
    const firstMinuteByRuns = new Map<string, number>();
    for (const until of SAMPLED_MINUTES) {
        const runs = monitors.map(monitor => getRunIndex(monitor, until)).join();
        const from = firstMinuteByRuns.get(runs) ?? until;
        firstMinuteByRuns.set(runs, from);
        if (spans.some(span => getRunIndex(span, from) !== getRunIndex(span, until))) {
            return { from, until };
        }
    }
    return null;
};
