import * as v from 'valibot';
import { DEFAULT_WINDOW } from '../../src/constants/presets';
import { DAY_MINUTES, startOfDay, weekdayOf } from '../../src/utils/localTime';
import { byKind } from '../../src/utils/selection';
import { freshPhoneState, type PhoneState } from '../../test/standIns/phone';
import { CATEGORY_MEMBERS } from './catalog';
import { instantIn, localIn } from './wallClock';

export const PREVIEW_KEY = 'stillhour.preview';

export const STILLHOUR = 'Stillhour';

/** All that outlives a reload. */
export interface SavedPreview {
    phone: PhoneState;
    /** The name of the app on screen. Null on the home screen. */
    front: string | null;
    ticking: boolean;
    /** Until then the home indicator spells out what it does. */
    hasGoneHome: boolean;
}

/** Enough to turn away what another version of the preview left behind. */
const savedSchema = v.object({
    phone: v.object({
        clock: v.object({ now: v.number(), zone: v.string(), uses24Hours: v.boolean() }),
        store: v.record(v.string(), v.string()),
        center: v.object({ monitors: v.object({}), queued: v.array(v.unknown()) }),
        settings: v.object({ shields: v.object(byKind(() => v.array(v.string()))), categories: v.object({}) }),
        billing: v.object({ outcome: v.string() }),
        authorization: v.string(),
    }),
    front: v.nullable(v.string()),
    ticking: v.boolean(),
    hasGoneHome: v.boolean(),
});

/** Starts at 10:00 on a weekday, inside the window that a new schedule is prefilled with. */
const freshPreview = (): SavedPreview => {
    const zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    let morning = startOfDay(localIn(zone, Date.now())) + 10 * 60;
    while (!DEFAULT_WINDOW.days.includes(weekdayOf(morning))) {
        morning += DAY_MINUTES;
    }
    const phone = freshPhoneState(instantIn(zone, morning) ?? Date.now(), zone, CATEGORY_MEMBERS);
    return { phone, front: STILLHOUR, ticking: true, hasGoneHome: false };
};

export const loadPreview = (): SavedPreview => {
    try {
        const saved: SavedPreview = JSON.parse(localStorage.getItem(PREVIEW_KEY) ?? '');
        v.parse(savedSchema, saved);
        // Throws for a zone that this browser doesn't know.
        localIn(saved.phone.clock.zone, saved.phone.clock.now);
        return saved;
    } catch {
        return freshPreview();
    }
};
