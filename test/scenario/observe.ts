import type { Outcome } from '../../src/types/outcome';
import type { Snapshot } from '../../src/types/snapshot';
import type { ShieldFace } from '../standIns/core/contract';

/** Read from the text that is drawn, as a person would read it. */
export const observeShield = (face: ShieldFace | null) => {
    if (!face) {
        return { shielded: false };
    }
    const offersBreak = /^Take a \d+-min break$/.test(face.primary);
    const details = /(\d\d:\d\d)\nBreaks left today: (\d+)$/.exec(face.body ?? '');
    return details
        ? { shielded: true, name: face.title, ends: details[1], breaksLeft: Number(details[2]), offersBreak }
        : { shielded: true, offersBreak };
};

export const observeHome = ({ cards, status, troubles }: Snapshot) => ({
    cards: Object.fromEntries(cards.map(({ schedule, state }) => [schedule.name, state])),
    mismatches: [...new Set(status.mismatches.map(({ reason }) => reason))].sort(),
    unreadable: troubles.unreadable !== null || troubles.damagedSchedules > 0 || troubles.ledgerUnreadable,
});

const NEAREST_RESULT: Partial<Record<Outcome['kind'], string>> = { refused: 'limit', storageFailed: 'invalid' };

export const observeOutcome = ({ kind }: Outcome) => ({ result: NEAREST_RESULT[kind] ?? kind });
