import * as v from 'valibot';
import { STORE_KEYS } from '../constants/storeKeys';
import type { Ledger } from '../rules/breaks';
import { packScheduleBook, type ScheduleBook, scheduleBookSchema } from '../rules/storedSchedules';
import * as shapes from '../rules/storedShapes';
import type { ServicePorts } from '../types/ports';
import type { Unreadable } from '../types/snapshot';
import type { Instant } from '../types/time';
import { createRecord } from './record';

export interface StoredState {
    book: ScheduleBook;
    entitlement: shapes.Entitlement;
    appState: shapes.AppState;
    registration: shapes.Registration;
    ledger: Ledger;
    lastWakeUp: Instant | null;
    /** Set when the schedules or the tier are unknown, so that nothing may be compiled from this state. */
    unreadable: Unreadable | null;
    appStateUnreadable: boolean;
}

const version = shapes.FORMAT_VERSION;

const ledgerById = v.pipe(
    shapes.ledgerSchema,
    v.transform(({ schedules }) => new Map(schedules.map(record => [record.scheduleId, record]))),
);

const wakeUpInstant = v.pipe(
    shapes.wakeUpSchema,
    v.transform(({ at }): Instant | null => at),
);

export const createStorage = ({ store, billing }: ServicePorts) => {
    const emptyBook: ScheduleBook = { schedules: [], damaged: [], refundsApplied: 0 };
    const records = {
        book: createRecord(store, STORE_KEYS.schedules, scheduleBookSchema, emptyBook, packScheduleBook),
        entitlement: createRecord(store, STORE_KEYS.entitlement, shapes.entitlementSchema, {
            version,
            pro: false,
            productId: billing.productId,
            verifiedAt: null,
            refunds: 0,
        }),
        appState: createRecord(store, STORE_KEYS.appState, shapes.appStateSchema, {
            version,
            onboarded: false,
            lastRemoveAllAt: null,
            appearance: 'dark',
            refundsNoticed: 0,
        }),
        registration: createRecord(store, STORE_KEYS.registration, shapes.registrationSchema, {
            version,
            pending: false,
            zone: null,
            granted: false,
            refusal: null,
            refusedIds: [],
        }),
    };
    const ledgerRecord = createRecord(store, STORE_KEYS.ledger, ledgerById, new Map());
    const wakeUpRecord = createRecord(store, STORE_KEYS.wakeUp, wakeUpInstant, null);

    const load = async (): Promise<StoredState> => {
        const [book, entitlement, appState, registration, ledger, wakeUp] = await Promise.all([
            records.book.load(),
            records.entitlement.load(),
            records.appState.load(),
            records.registration.load(),
            ledgerRecord.load(),
            wakeUpRecord.load(),
        ]);
        return {
            book: book.value,
            entitlement: entitlement.value,
            appState: appState.value,
            // This is only a note of what iOS was told. Its default leads to registering everything afresh.
            registration: registration.value,
            ledger: ledger.unreadable ? null : ledger.value,
            lastWakeUp: wakeUp.value,
            unreadable: book.unreadable ?? entitlement.unreadable,
            appStateUnreadable: appState.unreadable !== null,
        };
    };

    return { ...records, load };
};

export type Storage = ReturnType<typeof createStorage>;
