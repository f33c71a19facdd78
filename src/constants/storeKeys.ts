/** Each key has one writer. Remove all is the only exception. */
export const STORE_KEYS = {
    schedules: 'schedules',
    entitlement: 'entitlement',
    appState: 'appState',
    registration: 'registration',
    removal: 'removal',
    plan: 'plan',
    /** Written by the shield action extension. */
    ledger: 'ledger',
    /** Written by the monitor extension. */
    wakeUp: 'wakeUp',
} as const;
