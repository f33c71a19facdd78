import * as v from 'valibot';
import { wholeNumber } from './draft';

export const FORMAT_VERSION = 1;

export const versioned = <Entries extends v.ObjectEntries>(entries: Entries) =>
    v.object({ version: v.literal(FORMAT_VERSION), ...entries });

export const instant = wholeNumber(0, 8.64e15);
export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const entitlementSchema = versioned({
    pro: v.boolean(),
    productId: v.string(),
    verifiedAt: v.nullable(timestamp),
    /** How many refunds have been seen. The schedules and the notice each count how many they have dealt with. */
    refunds: wholeNumber(0, Infinity),
});

export const appStateSchema = versioned({
    onboarded: v.boolean(),
    lastRemoveAllAt: v.nullable(timestamp),
    appearance: v.picklist(['dark', 'light', 'system']),
    refundsNoticed: wholeNumber(0, Infinity),
});

/** How things stood when the monitors were last registered. */
export const registrationSchema = versioned({
    /** A change has begun and not yet reached iOS. */
    pending: v.boolean(),
    zone: v.nullable(v.string()),
    granted: v.boolean(),
    refusal: v.nullable(v.picklist(['unauthorized', 'tooMany', 'badInterval', 'unknown'])),
    refusedIds: v.array(v.string()),
});

export const ledgerSchema = versioned({
    schedules: v.array(
        v.object({
            scheduleId: v.string(),
            used: v.pipe(
                v.unknown(),
                v.check(used => !Array.isArray(used)),
                v.record(v.string(), wholeNumber(0, 1000)),
            ),
            startedAt: instant,
            activeUntil: instant,
        }),
    ),
});

export const wakeUpSchema = versioned({ at: instant });

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type AppState = v.InferOutput<typeof appStateSchema>;
export type Registration = v.InferOutput<typeof registrationSchema>;
