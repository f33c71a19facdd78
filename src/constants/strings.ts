import {
    BREAK_RULE_RANGES,
    FREE_APP_COUNT,
    FREE_BREAK_RULE,
    IOS_CAPS,
    NAME_MAX_LENGTH,
    START_NOW_MINUTES,
    TIME_STEP_MINUTES,
} from './limits';

const { breaksPerDay, breakMinutes, breakGapMinutes } = BREAK_RULE_RANGES;

const counted = (one: string, many: string) => (count: number) => `${count} ${count === 1 ? one : many}`;

export const COUNTS = {
    apps: counted('app', 'apps'),
    categories: counted('category', 'categories'),
    domains: counted('site', 'sites'),
    schedules: counted('schedule', 'schedules'),
    breaks: counted('break', 'breaks'),
    hours: counted('hour', 'hours'),
    minutes: (count: number) => `${count} min`,
    andMore: (count: number) => `and ${count} more`,
};

export const COMMON = {
    appName: 'Stillhour',
    loading: 'Loading Stillhour',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    done: 'Done',
    retry: 'Retry',
    repair: 'Repair',
    pro: 'Pro',
    strict: 'Strict',
    decrease: (field: string) => `Decrease ${field.toLowerCase()}`,
    increase: (field: string) => `Increase ${field.toLowerCase()}`,
    strictUntil: (time: string) => `Strict until ${time}`,
};

export const CALENDAR = {
    /** Sunday first, as days are stored. */
    shortDays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    longDays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    beforeNoon: 'AM',
    afterNoon: 'PM',
    everyDay: 'Every day',
    noDays: 'No days',
    allDay: 'All day',
    today: 'Today',
    range: (from: string, to: string) => `${from} to ${to}`,
};

/** The extensions fill in {time} and {n}. */
export const SHIELD = {
    body: 'Shielded until {time}\nBreaks left today: {n}',
    takeBreak: 'Take a {n}-min break',
    breakFrom: 'Take a break from {time}',
    close: 'Close app',
    plainTitle: 'Shielded by Stillhour',
    plainBody: 'If you didn’t expect this, open Stillhour to check your schedules.',
};

export const DRAFT_NAMES = {
    first: 'Focus',
    copySuffix: ' copy',
};

export const PRESET_NAMES = { work: 'Work', study: 'Study', evening: 'Evening', sleep: 'Sleep' };

export const INVALID = {
    nameBlank: 'Give this schedule a name.',
    nameTooLong: `Keep the name to ${NAME_MAX_LENGTH} characters or fewer.`,
    noDays: 'Choose at least one day.',
    unknownDay: 'Choose days from Monday to Sunday.',
    time: `Choose a time of day in ${TIME_STEP_MINUTES}-minute steps.`,
    equalTimes: 'Start and end can’t be the same. For a whole day, turn on All day.',
    noItems: 'Choose at least one app, category or site.',
    breaksPerDay: `Choose ${breaksPerDay.min} to ${breaksPerDay.max} breaks a day.`,
    breakMinutes: `A break lasts ${breakMinutes.min} to ${breakMinutes.max} minutes.`,
    breakGapMinutes: `The gap between breaks is ${breakGapMinutes.min} to ${breakGapMinutes.max} minutes.`,
    startNowLength: `Choose a length from ${START_NOW_MINUTES.min} minutes to ${START_NOW_MINUTES.max / 60} hours.`,
    notADate: 'Choose a date from the calendar.',
    dateInPast: 'That date has passed. Choose today or later.',
    dateTooFar: 'A pause lasts up to two years. For longer, turn the schedule off.',
    scheduleGone: 'That schedule no longer exists.',
};

export const PICKER_SHEET = {
    title: 'Choose apps',
    cancel: COMMON.cancel,
    done: COMMON.done,
};

export const ONBOARDING = {
    title: 'Welcome to Stillhour',
    pitch: 'Keep the apps you choose closed during the hours you choose.',
    steps: [
        { title: 'Set a schedule', text: 'Pick the apps, the days and the hours.' },
        { title: 'Meet the shield', text: 'In those hours it opens instead of the app.' },
        {
            title: 'Take short breaks',
            text: `You get ${FREE_BREAK_RULE.breaksPerDay} a day, of ${FREE_BREAK_RULE.breakMinutes} minutes each.`,
        },
    ],
    allow: 'Allow Screen Time',
    why: 'Used only to shield the apps you pick. Nothing leaves your iPhone.',
};

export const PRICING = {
    free: 'Free',
    freePrice: 'No time limit',
    freeTerms: `One schedule, up to ${FREE_APP_COUNT} apps, ${FREE_BREAK_RULE.breaksPerDay} breaks a day.`,
    proTerms: 'A one-time purchase, with no subscription.',
    checking: 'Checking the price…',
};

export const PURCHASE_RESULTS = {
    purchased: 'Stillhour Pro is unlocked.',
    pending: 'Waiting for approval',
    unavailable: 'Store unavailable, try later',
    nothingFound: 'No earlier purchase was found for this Apple Account.',
    failed: 'That didn’t go through. Try again: you will never be charged twice.',
};

export const PAYWALL = {
    title: 'Stillhour Pro',
    pitch: 'Pay once, and keep it.',
    reasons: {
        schedules: 'More than one schedule needs Pro.',
        apps: `More than ${FREE_APP_COUNT} apps needs Pro.`,
        categories: 'Whole categories need Pro.',
        sites: 'Websites need Pro.',
        strict: 'Strict mode needs Pro.',
        breakRule: 'Your own break rules need Pro.',
    },
    features: {
        schedules: { title: 'Unlimited schedules', text: 'One for work, one for sleep, and more.' },
        apps: { title: 'Any number of apps', text: `Pick more than ${FREE_APP_COUNT} at a time.` },
        categories: { title: 'Whole categories', text: 'All of Social or Games in one tap.' },
        sites: { title: 'Websites', text: 'Shield sites as well as apps.' },
        strict: { title: 'Strict mode', text: 'No breaks, and no turning it off.' },
        breakRule: { title: 'Custom break rules', text: 'How many, how long, how far apart.' },
    },
    caps:
        `iOS shields up to ${IOS_CAPS.itemsAtOnce} apps, ${IOS_CAPS.itemsAtOnce} categories and ` +
        `${IOS_CAPS.itemsAtOnce} sites at once, and follows up to ${IOS_CAPS.distinctTimes} different start and end times.`,
    buyFor: (price: string) => `Buy for ${price}`,
    restore: 'Restore',
};

export const HOME = {
    add: 'New schedule',
    settings: 'Settings',
    emptyTitle: 'No schedules yet',
    emptyText: 'Choose some apps, and the hours when they should stay closed.',
    create: 'Create',
};

export const OVERVIEW = {
    label: 'Right now',
    shielded: (items: string) => `${items} shielded`,
    nothingShielded: 'Nothing shielded',
    onBreak: 'On a break',
    until: (time: string) => `Until ${time}`,
    next: (when: string, name: string) => `Until ${when}, when ${name} starts`,
    shieldsReturn: (when: string) => `Shields return ${when}`,
    nothingPlanned: 'No schedule is due to start.',
    noPermission: 'iOS won’t shield anything without your permission.',
    needsRepair: 'iOS isn’t following your schedules.',
    breaksLeft: (fewest: number, most: number) =>
        fewest === most ? `${COUNTS.breaks(most)} left today` : `${fewest} to ${COUNTS.breaks(most)} left today`,
    timeLeft: (time: string) => `${time} left`,
    endBreak: 'End break',
    endBreakOf: (names: string) => `End break for ${names}`,
};

export const WEEK = {
    title: 'Your week',
    kinds: { window: 'Shielded', strict: COMMON.strict, paused: 'Paused' },
    emptyDay: 'nothing shielded',
};

export const PERMISSION = {
    title: 'Screen Time access is off',
    text: 'Your schedules are kept, but nothing is shielded until you allow it.',
    savingText: 'You can save this schedule, but it won’t shield anything until you allow Screen Time.',
    retry: 'Try again',
    openSettings: 'Open Settings',
};

export const TROUBLES = {
    unreadableTitle: 'Your schedules can’t be read',
    unreadable: {
        damaged:
            'Nothing has been changed or erased, and any shields stay up. Try again, or remove everything to start afresh.',
        newer: 'A newer version of Stillhour saved them. Update the app to open them. Nothing has been changed, and any shields stay up.',
    },
    stillUnreadable: 'Your schedules still can’t be read.',
    damagedTitle: (count: number) => `${COUNTS.schedules(count)} can’t be read`,
    damagedText:
        'What can’t be read is kept but not applied. The rest work as usual. Remove all, in Settings, clears it.',
    ledgerTitle: 'Your break count can’t be read',
    ledgerText: 'Shields still follow your schedules, but offer no breaks. Remove all, in Settings, resets the count.',
    preferencesTitle: 'Your preferences can’t be read',
    preferencesText: 'Schedules work as usual. Remove all, in Settings, resets the preferences.',
    silentTitle: 'iOS didn’t answer',
    silentText: 'Stillhour can’t confirm what is shielded right now.',
    strayTitle: 'A stray shield is up',
    straySubject: 'stray shield',
    strayText: 'iOS is shielding something that no schedule asks for.',
};

export const CARD = {
    states: { shielding: 'Shielding now', notRegistered: 'Not registered', mismatch: 'Mismatch', off: 'Off' },
    next: (when: string) => `Next: ${when}`,
    nothingToShield: 'Nothing to shield',
    mismatches: {
        notRegistered: 'iOS no longer lists this schedule, so it may not start or end.',
        shieldMissing: 'It should be shielding now, but its shield is down.',
        unexpectedShield: 'Its shield is up when it shouldn’t be.',
    },
    onBreak: (time: string) => `On a break until ${time}.`,
    startedUntil: (time: string) => `Started by you, until ${time}.`,
    paused: (when: string) => `Paused. Resumes ${when}.`,
    needsRepick: 'Screen Time access was reset. Choose the apps again, or iOS may not block them.',
    notApplied: (features: string) => `Not applied without Pro: ${features}.`,
    proFeatures: {
        schedules: 'this schedule',
        apps: `apps after the first ${FREE_APP_COUNT}`,
        categories: 'categories',
        sites: 'sites',
        strict: 'strict mode',
        breakRule: 'your break rule',
    },
    edit: (name: string, details: string) => `Edit ${name}: ${details}`,
    menu: (name: string) => `Actions for ${name}`,
    resume: (name: string) => `Resume ${name}`,
};

export const REFUSALS = {
    unauthorized: 'Screen Time access is off.',
    tooMany: 'iOS has no room for another timer right now.',
    badInterval: 'iOS didn’t accept these times.',
    unknown: 'iOS refused to set its timer.',
};

export const MENU = {
    startNow: 'Start now',
    stopNow: 'Stop now',
    pause: 'Pause',
    resume: 'Resume',
    history: 'Break history',
    duplicate: 'Duplicate',
};

export const START_NOW = {
    text: 'Shield its items from this moment. It ends by itself.',
    length: 'Length',
    start: 'Start',
};

export const PAUSE = {
    text: 'It resumes by itself afterwards.',
    dateText: 'Choose the last day to skip. It resumes by itself afterwards.',
    skipToday: 'Skip today’s window',
    chooseDate: 'Pause through a date',
    lastDay: 'Last day to skip',
    through: (date: string) => `Pause through ${date}`,
};

export const HISTORY = {
    total: (count: number) => `${count === 0 ? 'No breaks' : COUNTS.breaks(count)} in the last seven days.`,
};

export const EDITOR = {
    newTitle: 'New schedule',
    editTitle: 'Edit schedule',
    presets: 'Start from',
    name: 'Name',
    clearName: 'Clear name',
    chooseApps: PICKER_SHEET.title,
    nothingChosen: 'Nothing chosen yet',
    days: 'Days',
    time: 'Time',
    start: 'Start',
    end: 'End',
    startTime: 'Start time',
    endTime: 'End time',
    breaks: 'Breaks',
    noBreaks: 'No breaks',
    noBreaksWhenStrict: 'None while Strict is on',
    breakRule: (count: number, minutes: number) => `${count} a day, ${minutes} min each`,
    breakGap: (minutes: number) => `${minutes} min apart`,
    breakFields: {
        breaksPerDay: 'Breaks per day',
        breakMinutes: 'Minutes per break',
        breakGapMinutes: 'Minutes between breaks',
    },
    strictText: 'No breaks, and no turning it off until the window ends.',
    lockedText: 'You can add items or make it longer. Nothing can be taken away until then.',
    save: 'Save',
    delete: 'Delete',
    deleteSchedule: 'Delete schedule',
};

export const QUESTIONS = {
    delete: { title: 'Delete this schedule?', text: 'Its shields come down at once.', verb: EDITOR.delete },
    discard: { title: 'Discard your changes?', text: 'They haven’t been saved.', verb: 'Discard' },
    removeAll: {
        title: 'Remove all shields and schedules?',
        text: 'Every shield comes down and every schedule is deleted, strict ones too. This can’t be undone. A Pro purchase stays yours.',
        verb: 'Remove all',
    },
    lock: (time: string) => ({
        title: `Lock until ${time}?`,
        text: 'Until then there are no breaks, and you can’t turn this schedule off. Remove all, revoking Screen Time, deleting Stillhour or changing the clock still ends it.',
        verb: 'Lock',
    }),
};

export const NOTICES = {
    refund: 'Your Pro purchase was refunded. Only your oldest schedule runs now, on the free terms. Nothing was erased, and a strict window that is running finishes first.',
    added: 'Saved at the end of your list.',
    storageFailed: 'That couldn’t be saved, so nothing changed. Check your iPhone’s storage and try again.',
    pickerFailed: 'The app picker closed unexpectedly. Nothing changed, so try again.',
    notStarted: (reason: string) => `Nothing was started. ${reason}`,
    repaired: 'Repaired. iOS matches your schedules again.',
    notRepaired: 'iOS still doesn’t match. Try again in a moment, or restart your iPhone.',
    removedAll: 'All shields and schedules are removed.',
    leftovers: {
        data: 'Some stored data is still there.',
        monitors: 'iOS still lists some timers.',
        shields: 'Some shields are still up.',
        unconfirmed: 'iOS didn’t confirm that the shields are down.',
    },
    removeAgain: 'Try Remove all again.',
};

export const LIMITS = {
    tokenKinds: { appTokens: 'apps', categoryTokens: 'categories', webDomainTokens: 'sites' },
    items: (count: number, kind: string, names: string) =>
        `iOS shields at most ${IOS_CAPS.itemsAtOnce} ${kind} at once, and this would make ${count} (${names}). ` +
        'Choose fewer, use a category in place of single apps, or keep the times apart.',
    times: (count: number) =>
        `iOS can follow ${IOS_CAPS.distinctTimes} different start and end times, and this would make ${count}. ` +
        'Reuse a time from another schedule, or turn one off.',
    planSize:
        'Your schedules hold more than iOS has memory for. Use categories in place of single apps, or turn off a schedule.',
    startNow: `iOS has timers for ${IOS_CAPS.startNowEnds} Start nows at once. Stop one, or wait until one ends.`,
};

export const SETTINGS = {
    title: 'Settings',
    permission: 'Screen Time',
    allowed: 'Allowed',
    notAllowed: 'Not allowed',
    plan: 'Your plan',
    unlockPro: 'Unlock Pro',
    restore: 'Restore purchases',
    appearance: 'Appearance',
    appearances: { dark: 'Dark', light: 'Light', system: 'Match system' },
    removeAll: 'Remove all shields and schedules',
    removeAllText: 'Always works, even during a strict window.',
};

export const ABOUT = {
    title: 'About and privacy',
    version: (version: string) => `Stillhour ${version}`,
    topics: [
        {
            title: 'Everything stays on your iPhone',
            text: 'There is no account, no analytics, no ads and no network use. Only the price, buying and restoring go through the App Store.',
        },
        {
            title: 'Stillhour can’t see your apps',
            text: 'Screen Time is used only to shield what you choose. iOS hands over sealed tokens, never names or usage.',
        },
        {
            title: 'You can always leave',
            text: 'Stillhour never blocks its own removal. Remove all, revoking Screen Time, deleting the app or changing the clock ends any block, even a strict one.',
        },
    ],
};

export const CHECKUP = {
    title: 'Why isn’t it blocking?',
    passed: 'OK',
    failed: 'Needs attention',
    unknown: 'Not checked',
    checks: {
        permission: { title: 'Permission', passed: 'Screen Time is allowed.', failed: REFUSALS.unauthorized },
        monitors: {
            title: 'Monitors',
            passed: 'iOS lists every timer that your schedules need.',
            failed: 'iOS doesn’t list every timer that your schedules need.',
        },
        shields: {
            title: 'Shields',
            passed: 'What iOS is shielding matches your schedules.',
            failed: 'What iOS is shielding doesn’t match your schedules.',
        },
        wakeUp: {
            title: 'Last wake-up',
            passed: 'None is overdue.',
            failed: 'iOS hasn’t woken Stillhour since this window began.',
        },
    },
    cannotCheck: 'This can’t be checked right now.',
    lastWakeUp: (when: string) => `The last was ${when}.`,
    outside: 'Outside Stillhour’s reach',
    causes: [
        {
            title: 'Always Allowed',
            text: 'Apps listed under Settings, Screen Time, Always Allowed escape a category’s shield, and so do some of Apple’s own. Take the app off that list.',
        },
        {
            title: 'Low Power Mode or full storage',
            text: 'iOS may wake Stillhour late or not at all. Open Stillhour and tap Repair if a card asks for it.',
        },
        {
            title: 'An update or a restored backup',
            text: 'iOS can forget which apps you chose. Open the schedule and choose them again.',
        },
        { title: 'A changed clock', text: 'Schedules follow your iPhone’s clock, so setting it by hand moves them.' },
    ],
};
