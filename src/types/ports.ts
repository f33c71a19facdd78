import type { ComponentType } from 'react';
import type { Selection } from './schedule';
import type { Instant, LocalDate } from './time';

export type Unsubscribe = () => void;

/** Strings by key, shared with the extensions. Any call may reject. */
export interface Store {
    read(key: string): Promise<string | null>;
    write(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

export type Authorization = 'notDetermined' | 'denied' | 'approved';

/** Why iOS would not start a monitor. */
export type Refusal = 'unauthorized' | 'tooMany' | 'badInterval' | 'unknown';

export interface DailyMonitor {
    /** `window.<start>.<end>` or `echo.<start>.<end>`, so a name that is listed has the right times. */
    name: string;
    startMin: number;
    /** Below `startMin` when the monitor crosses midnight. */
    endMin: number;
    /** False for an echo, whose refusal is not reported. */
    required: boolean;
}

/** Raw facts from iOS. The rules derive `SystemStatus` from them. */
export interface SystemReading {
    authorization: Authorization;
    /** The names of the daily monitors. */
    monitors: string[];
    /** When each listed one-shot monitor ends. */
    oneShotEnds: Instant[];
    shields: Selection;
}

export interface ScreenTime {
    /** A refusal is a state, never a rejection. */
    requestAuthorization(): Promise<Authorization>;
    /** Resolves to null when cancelled. */
    presentPicker(current: Selection): Promise<Selection | null>;
    /**
     * Makes the shields match the stored plan, arms the one-shots that the plan and the ledger need, and starts those
     * of `monitors` that are not listed. With `restart` it starts the listed ones afresh too.
     */
    register(monitors: DailyMonitor[], restart: boolean): Promise<Refusal | null>;
    /** Stops these monitors. An empty list stops none. */
    unregister(names: string[]): Promise<void>;
    readStatus(): Promise<SystemReading>;
    /** Stops every monitor and clears every shield. It needs no permission and no readable data. */
    clearAll(): Promise<void>;
    onAuthorizationChange(listener: () => void): Unsubscribe;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'failed';
export type RestoreResult = 'purchased' | 'nothingFound' | 'cancelled' | 'unavailable' | 'failed';

/** `owned` and `revoked` are verified. Anything else, an empty list included, is `unknown`. */
export type Ownership = 'owned' | 'revoked' | 'unknown';

export interface Billing {
    productId: string;
    /** The localised price, or null when the store can't be reached. */
    getPrice(): Promise<string | null>;
    buy(): Promise<PurchaseResult>;
    restore(): Promise<RestoreResult>;
    /** What the phone's own copy of the purchase history says. */
    readOwnership(): Promise<Ownership>;
    /** Refunds, and purchases approved later or made elsewhere. */
    onOwnershipChange(listener: (ownership: Ownership) => void): Unsubscribe;
}

export interface Clock {
    now(): Instant;
    /** Minutes east of UTC. */
    offsetAt(instant: Instant): number;
    zone(): string;
    uses24Hours(): boolean;
    /** Calls back once, when the clock reaches `instant`. */
    at(instant: Instant, listener: () => void): Unsubscribe;
    /** The time was set, or the zone or the 12/24-hour setting changed. */
    onChange(listener: () => void): Unsubscribe;
}

export interface Device {
    appVersion: string;
    openSettings(): void;
    onForeground(listener: () => void): Unsubscribe;
}

export interface ServicePorts {
    store: Store;
    screenTime: ScreenTime;
    billing: Billing;
    clock: Clock;
    device: Device;
}

export type ColorScheme = 'dark' | 'light';

/** A compact control that shows a time and opens a 5-minute wheel. */
export interface TimePickerProps {
    /** Spoken, not drawn. */
    label: string;
    /** Minutes after midnight. */
    value: number;
    scheme: ColorScheme;
    onChange(value: number): void;
}

/** An inline month calendar, at most 320 points wide. */
export interface DatePickerProps {
    /** Spoken, not drawn. */
    label: string;
    value: LocalDate;
    earliest: LocalDate;
    latest: LocalDate;
    scheme: ColorScheme;
    onChange(value: LocalDate): void;
}

/** Fills its parent and blurs what lies behind. It takes no children. */
export interface BackdropProps {
    scheme: ColorScheme;
}

/** Everything that `App` is handed. */
export interface Ports extends ServicePorts {
    TimePicker: ComponentType<TimePickerProps>;
    DatePicker: ComponentType<DatePickerProps>;
    Backdrop: ComponentType<BackdropProps>;
}
