import { launch } from './rig';
import { phoneWithVersion1 } from './storedVersion1';

test('the app opens every schedule, break and setting that version 1 stored', async () => {
    const { app, shown } = await launch(await phoneWithVersion1());
    expect(await app.repair()).toBe(true);

    expect(shown()).toMatchObject({ onboarded: true, appearance: 'system', pro: true, lastWakeUp: expect.any(Number) });
    expect(Object.values(shown().troubles).filter(Boolean)).toEqual([]);
    expect(shown().cards).toMatchObject([
        {
            state: 'shielding',
            breaksLeft: 3,
            breakHistory: [0, 0, 0, 0, 0, 1, 1],
            schedule: {
                name: 'Work',
                appTokens: ['app.mail', 'app.chat'],
                webDomainTokens: ['site.news'],
                breakMinutes: 10,
                breakGapMinutes: 15,
            },
        },
        {
            state: 'next',
            schedule: { name: 'Sleep 😴', startMin: 1320, endMin: 360, categoryTokens: ['category.games'] },
        },
        { state: 'next', schedule: { name: 'Weekend', days: [0, 6], allDay: true } },
        { state: 'shielding', lockedUntil: expect.any(Number), schedule: { name: 'Exams', strict: true } },
        { state: 'next', paused: true, schedule: { name: 'Gym', pausedThrough: '2027-02-03' } },
        { startedUntil: expect.any(Number), runningBreak: expect.anything(), schedule: { name: 'Reading' } },
        { state: 'off', schedule: { name: 'Old habit' } },
    ]);
});

test('the extensions read version 1 before the app is opened', async () => {
    const phone = await phoneWithVersion1();
    expect(phone.settings.read().appTokens).toEqual(['app.mail', 'app.chat', 'app.social']);
    expect(await phone.open({ site: 'site.news' })).toEqual({
        title: 'Work',
        body: 'Shielded until 18:00\nBreaks left today: 3',
        primary: 'Take a break from 10:17',
        secondary: 'Close app',
    });
});
