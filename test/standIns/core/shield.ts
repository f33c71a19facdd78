import { LOOK_AHEAD_MS } from '../../../src/constants/limits';
import { STORE_KEYS } from '../../../src/constants/storeKeys';
import type { BreakLedger } from '../../../src/types/plan';
import type { Selection } from '../../../src/types/schedule';
import type { Moment } from '../../../src/types/time';
import { dateOf, DAY_MINUTES, MINUTE_MS, minuteOfDay, toLocal } from '../../../src/utils/localTime';
import { TOKEN_KINDS } from '../../../src/utils/selection';
import type { BreakResult, CoreHost, ShieldFace } from './contract';
import { breakEnd, deadlines, type Hold, holdsAt } from './holds';
import { armOneShots, ONE_SHOT_SLOTS } from './oneShots';
import { reconcile } from './reconcile';
import { positionsIn, readStored, type Stored } from './stored';

const DATES_KEPT = 14;

export const LAST_RESORT_FACE: ShieldFace = { title: 'Stillhour', body: null, primary: 'Close app', secondary: null };

/** What the schedules that hold these tokens allow between them. Null when none does. */
const offerFor = (stored: Stored, tokens: Selection, moment: Moment) => {
    const { plan, ledger } = stored;
    const holds = holdsAt(stored, moment).filter(({ terms }) =>
        TOKEN_KINDS.some(kind => positionsIn(terms[kind]).some(at => tokens[kind].includes(plan.tokens[kind][at]))),
    );
    if (holds.length === 0) {
        return null;
    }
    const today = dateOf(toLocal(moment));
    const left = (hold: Hold) => (ledger ? Math.max(0, hold.terms.breaksPerDay - (hold.record?.used[today] ?? 0)) : 0);
    const [named] = [...holds].sort((a, b) => left(a) - left(b) || b.endsAt - a.endsAt);
    const minutes = Math.min(...holds.map(hold => hold.terms.breakMinutes));
    const until = Math.floor(moment.now / 1000) * 1000 + minutes * MINUTE_MS;

    const gapEnds = holds.map(({ entry, record, terms }) => {
        const end = breakEnd(entry, record, moment.now);
        return end === null ? 0 : end + terms.breakGapMinutes * MINUTE_MS;
    });
    const ends = deadlines(stored, moment.now);
    const slotFreeAt = ends.length >= ONE_SHOT_SLOTS.length && !ends.includes(until) ? ends[0] : 0;
    const from = Math.max(slotFreeAt, ...gapEnds);
    return { holds, named, today, left: left(named), minutes, until, waitUntil: from > moment.now ? from : null };
};

export const describeShield = (host: CoreHost, tokens: Selection): ShieldFace => {
    const stored = readStored(host);
    const { wording } = stored.plan;
    const moment = { now: host.now(), offsetAt: host.offsetAt };
    // An early callback may have raised this shield for a hold that is about to begin.
    const offer =
        offerFor(stored, tokens, moment) ?? offerFor(stored, tokens, { ...moment, now: moment.now + LOOK_AHEAD_MS });
    if (!offer) {
        return { title: wording.plainTitle, body: wording.plainBody, primary: wording.close, secondary: null };
    }

    const clockText = (local: number) =>
        wording.hours[Math.floor(minuteOfDay(local) / 60)].replace('{mm}', String(local % 60).padStart(2, '0'));
    const title = offer.named.entry.name;
    const body = wording.body.replace('{time}', clockText(offer.named.endsAt)).replace('{n}', String(offer.left));
    if (offer.left === 0) {
        return { title, body, primary: wording.close, secondary: null };
    }
    // Rounded up, so a tap at the time shown always works.
    const primary =
        offer.waitUntil === null
            ? wording.takeBreak.replace('{n}', String(offer.minutes))
            : wording.breakFrom.replace('{time}', clockText(toLocal(moment, offer.waitUntil + MINUTE_MS - 1)));
    return { title, body, primary, secondary: wording.close };
};

const charge = ({ entry, record }: Hold, today: string, now: number, activeUntil: number): BreakLedger => {
    const { [today]: usedToday = 0, ...otherDates } = record?.used ?? {};
    const kept = Object.entries(otherDates)
        .sort()
        .slice(1 - DATES_KEPT);
    return {
        scheduleId: entry.id,
        used: { ...Object.fromEntries(kept), [today]: usedToday + 1 },
        // Strictly after the mark that ended the last break, or that mark would end this one too.
        startedAt: Math.max(now, (entry.breakEndedAt ?? 0) + 1),
        activeUntil,
    };
};

export const spendBreak = (host: CoreHost, tokens: Selection): BreakResult => {
    const { plan, ledger } = readStored(host);
    const now = host.now();
    const offer = offerFor({ plan, ledger }, tokens, { now, offsetAt: host.offsetAt });
    if (!offer) {
        reconcile(host);
        return 'open';
    }
    if (!ledger || offer.left === 0) {
        return 'refused';
    }
    if (offer.waitUntil !== null) {
        return 'wait';
    }

    const untouched = ledger.filter(
        ({ scheduleId, activeUntil }) =>
            !offer.holds.some(hold => hold.entry.id === scheduleId) &&
            // A schedule that is off has no entry, so its counts are kept for as long as they could matter.
            (plan.entries.some(entry => entry.id === scheduleId) ||
                now - activeUntil < DATES_KEPT * DAY_MINUTES * MINUTE_MS),
    );
    const schedules = [...untouched, ...offer.holds.map(hold => charge(hold, offer.today, now, offer.until))];

    // The return is armed before the break exists, so no crash can leave a break without one.
    if (armOneShots(host, { plan, ledger: schedules }, false)) {
        return 'refused';
    }
    host.write(STORE_KEYS.ledger, JSON.stringify({ version: 1, schedules }));
    try {
        reconcile(host);
    } catch {
        // The break stands: the next tap or callback lifts the shield at no further charge.
    }
    return 'granted';
};
