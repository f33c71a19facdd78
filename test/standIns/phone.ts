import { type BillingState, createLocalBilling, freshBillingState } from '../../dev/localBilling';
import { version } from '../../package.json';
import type { Authorization, ScreenTime, ServicePorts } from '../../src/types/ports';
import type { Selection } from '../../src/types/schedule';
import { NO_ITEMS } from '../../src/utils/selection';
import { type ClockState, createClock } from './clock';
import type { CoreFactory, CoreHost } from './core/contract';
import { createImitationCore } from './core/imitation';
import { createMemoryStore } from './memoryStore';
import { type Callback, createMonitorCenter, type MonitorCenterState } from './monitorCenter';
import { createShieldSettings, type ShieldSettingsState, type Target } from './shieldSettings';
import { createSignal } from './signal';

/** Plain data that the stand-ins change in place, so a phone can be saved as JSON and resumed. */
export interface PhoneState {
    clock: ClockState;
    store: Record<string, string>;
    center: MonitorCenterState;
    settings: ShieldSettingsState;
    billing: BillingState;
    authorization: Authorization;
}

/** The system's own screens, and what the person does in them. */
export interface SystemSheets {
    askPermission(): Promise<boolean>;
    pick(current: Selection): Promise<Selection | null>;
    confirmPurchase(): Promise<boolean>;
    openSettings(): void;
}

export interface PhoneOptions extends Partial<SystemSheets> {
    createCore?: CoreFactory;
    /** Takes the place of the monitor extension. */
    onCallback?(callback: Callback): void;
}

export const freshPhoneState = (now: number, zone: string, categories: Record<string, string[]> = {}): PhoneState => ({
    clock: { now, zone, uses24Hours: true },
    store: {},
    center: { monitors: {}, queued: [], callbacksToLose: 0, refusing: false },
    settings: { shields: NO_ITEMS, categories },
    billing: freshBillingState(),
    authorization: 'notDetermined',
});

/** A simulated iPhone: the ports to hand the app, and the things that a person or iOS does around it. */
export const createPhone = (state: PhoneState, options: PhoneOptions = {}) => {
    const {
        createCore = createImitationCore,
        askPermission = async () => true,
        pick = async () => null,
        confirmPurchase = async () => true,
        openSettings = () => {},
    } = options;
    const [changes, foreground, authorizationChanges] = [createSignal(), createSignal(), createSignal()];
    const isAuthorized = () => state.authorization === 'approved';

    const clock = createClock(state.clock);
    const store = createMemoryStore(state.store, changes.emit);
    const center = createMonitorCenter(state.center, clock.port, isAuthorized);
    const settings = createShieldSettings(state.settings, isAuthorized, changes.emit);
    const billing = createLocalBilling(state.billing, confirmPurchase);

    const host: CoreHost = {
        now: clock.port.now,
        zone: clock.port.zone,
        offsetAt: clock.port.offsetAt,
        read: store.read,
        write: store.write,
        remove: store.remove,
        listMonitors: center.list,
        startMonitor: center.start,
        stopMonitors: center.stop,
        readShields: settings.read,
        writeShields: settings.write,
    };
    const core = createCore(host);
    const { onCallback = () => core.wake() } = options;

    const deliverCallbacks = async () => {
        for (const callback of center.takeDue()) {
            await onCallback(callback);
        }
    };

    /** Lets time pass with the phone in use, jumping from event to event. */
    const stayAwakeUntil = async (instant: number) => {
        for (;;) {
            await deliverCallbacks();
            await clock.fireTimers();
            if (state.clock.now >= instant) {
                return changes.emit();
            }
            state.clock.now = Math.max(state.clock.now, Math.min(instant, center.nextDue(), clock.nextTimer()));
        }
    };

    const setAuthorization = async (authorization: Authorization) => {
        state.authorization = authorization;
        if (!isAuthorized()) {
            center.forgetAll();
            settings.write(NO_ITEMS);
        }
        await Promise.all([changes.emit(), authorizationChanges.emit()]);
    };

    const screenTime: ScreenTime = {
        async requestAuthorization() {
            if (!isAuthorized()) {
                await setAuthorization((await askPermission()) ? 'approved' : 'denied');
            }
            return state.authorization;
        },
        presentPicker: pick,
        register: (monitors, restart) => core.register(monitors, restart),
        unregister: names => core.unregister(names),
        readStatus: async () => ({ ...(await core.readSystem()), authorization: state.authorization }),
        clearAll: () => core.clearAll(),
        onAuthorizationChange: authorizationChanges.on,
    };

    const ports: ServicePorts = {
        store: store.port,
        screenTime,
        billing: billing.port,
        clock: clock.port,
        device: { appVersion: version, openSettings, onForeground: foreground.on },
    };

    return {
        state,
        ports,
        host,
        store,
        center,
        settings,
        billing,
        stayAwakeUntil,
        setAuthorization,
        /** After the time, the store, the shields or the authorization change. */
        onChange: changes.on,
        bringAppForward: foreground.emit,

        sleepUntil(instant: number) {
            state.clock.now = instant;
            return stayAwakeUntil(instant);
        },

        /** As in the system's Date & Time settings. */
        async setClock(change: Partial<ClockState>) {
            Object.assign(state.clock, change);
            await stayAwakeUntil(state.clock.now);
            await clock.announceChange();
        },

        /** The shield that covers it, or null when it opens. */
        open: async (target: Target) =>
            settings.isShielded(target) ? core.describeShield(settings.tokensForLook(target)) : null,

        tapPrimary: (target: Target) => core.spendBreak(settings.tokensForTap(target)),

        /** The app must not be running. */
        reinstall() {
            store.erase();
            billing.forgetHistory();
            return setAuthorization('notDetermined');
        },
    };
};

export type Phone = ReturnType<typeof createPhone>;
