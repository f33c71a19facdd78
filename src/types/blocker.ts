import type { Leftover, Outcome, PickOutcome } from './outcome';
import type { Authorization, PurchaseResult, RestoreResult, Unsubscribe } from './ports';
import type { Preset, PresetFields, ProFeature, ScheduleDraft } from './schedule';
import type { Appearance, Snapshot } from './snapshot';
import type { LocalDate } from './time';

export interface ScheduleActions {
    /** Prefilled, with its id already chosen, so saving it twice makes one schedule. */
    newDraft(): ScheduleDraft;
    /** An unsaved copy under a new id and name. */
    duplicateDraft(source: ScheduleDraft): ScheduleDraft;
    presetFields(preset: Preset): PresetFields;
    /** The Pro feature that saving this draft would need and the user lacks. */
    proNeededFor(draft: ScheduleDraft): ProFeature | null;
    pickItems(draft: ScheduleDraft): Promise<PickOutcome>;
    /** Without `enabled`, a new schedule is on and a stored one stays as it is. */
    save(draft: ScheduleDraft & { enabled?: boolean }, confirmed?: boolean): Promise<Outcome>;
    setEnabled(id: string, enabled: boolean, confirmed?: boolean): Promise<Outcome>;
    remove(id: string): Promise<Outcome>;
    startNow(id: string, minutes: number, confirmed?: boolean): Promise<Outcome>;
    stopNow(id: string): Promise<Outcome>;
    pause(id: string, through: LocalDate): Promise<Outcome>;
    resume(id: string, confirmed?: boolean): Promise<Outcome>;
    endBreak(id: string): Promise<Outcome>;
}

export interface PurchaseActions {
    getPrice(): Promise<string | null>;
    buy(): Promise<PurchaseResult>;
    restore(): Promise<RestoreResult>;
}

export interface PreferenceActions {
    finishOnboarding(): Promise<Outcome>;
    setAppearance(appearance: Appearance): Promise<Outcome>;
    dismissRefundNotice(): Promise<Outcome>;
}

/** The app without its screens. No call rejects, and the snapshot is current by the time one resolves. */
export interface Blocker extends ScheduleActions, PurchaseActions, PreferenceActions {
    /** Loads, then follows the clock, the foreground, permission and purchases until `stop`. */
    start(): Promise<void>;
    stop(): void;
    /** Null until the first load ends. */
    getSnapshot(): Snapshot | null;
    subscribe(listener: () => void): Unsubscribe;
    /** Reads the store and the system again. It does not repair a mismatch. */
    refresh(): Promise<void>;
    /** Resolves to whether everything agrees afterwards. */
    repair(): Promise<boolean>;
    requestPermission(): Promise<Authorization>;
    removeAll(): Promise<Leftover[]>;
}
