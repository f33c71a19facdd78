import type { DailyMonitor, Refusal, SystemReading } from '../../../src/types/ports';
import type { Selection } from '../../../src/types/schedule';

export type Interval = { startMin: number; endMin: number } | { startsAt: number; endsAt: number };

export class MonitorRefused extends Error {
    refusal: Refusal;

    constructor(refusal: Refusal) {
        super(`iOS refused a monitor: ${refusal}`);
        this.refusal = refusal;
    }
}

/** iOS as the native core sees it. Any call but the clock's may throw. */
export interface CoreHost {
    now(): number;
    zone(): string;
    offsetAt(instant: number): number;
    read(key: string): string | null;
    write(key: string, value: string): void;
    remove(key: string): void;
    listMonitors(): Record<string, Interval>;
    /** Throws `MonitorRefused`. */
    startMonitor(name: string, interval: Interval): void;
    /** An empty list stops them all. */
    stopMonitors(names: string[]): void;
    readShields(): Selection;
    writeShields(shields: Selection): void;
}

export interface ShieldFace {
    title: string;
    body: string | null;
    primary: string;
    secondary: string | null;
}

/**
 * `granted`: a break was charged. `open`: no schedule holds the item, so the shields were only reconciled.
 * `wait`: a break comes later. `refused`: there is none, or it could not be armed or recorded.
 */
export type BreakResult = 'granted' | 'open' | 'wait' | 'refused';

/** The native side: the real Swift core, or its imitation. `tokens` are those that iOS gives the extension. */
export interface NativeCore {
    /** A monitor callback. It resolves whatever fails, as an extension has nobody to tell. */
    wake(): Promise<void>;
    describeShield(tokens: Selection): Promise<ShieldFace>;
    spendBreak(tokens: Selection): Promise<BreakResult>;
    register(monitors: DailyMonitor[], restart: boolean): Promise<Refusal | null>;
    unregister(names: string[]): Promise<void>;
    readSystem(): Promise<Omit<SystemReading, 'authorization'>>;
    clearAll(): Promise<void>;
}

export type CoreFactory = (host: CoreHost) => NativeCore;
