import { BREAK_RULE_RANGES, NAME_MAX_LENGTH, START_NOW_MINUTES, TIME_STEP_MINUTES } from './limits';

const { breaksPerDay, breakMinutes, breakGapMinutes } = BREAK_RULE_RANGES;

export const CALENDAR = {
    /** Sunday first, as days are stored. */
    shortDays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    longDays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    beforeNoon: 'AM',
    afterNoon: 'PM',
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
    cancel: 'Cancel',
    done: 'Done',
};
