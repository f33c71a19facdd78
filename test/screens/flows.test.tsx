import { act, screen, userEvent } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { RUNNING, THREE_APPS } from '../browser/support/seed';
import { pressControl, renderApp } from './renderApp';

jest.useFakeTimers();

it('goes from first launch to shielded apps', async () => {
    const { phone } = await renderApp({ onboarded: false });
    for (const name of ['Allow Screen Time', 'Create', /^Choose apps/, 'Save']) {
        await pressControl(name);
    }
    expect(screen.getByText('Shielding now')).toBeOnTheScreen();
    expect(phone.state.settings.shields.appTokens).toEqual(THREE_APPS);
});

it('returns from the Paywall to Settings after a purchase', async () => {
    await renderApp({});
    for (const name of ['Settings', 'Unlock Pro', /^Buy for/]) {
        await pressControl(name);
    }
    expect(screen.getByText('Pro')).toBeOnTheScreen();
});

it('returns to the empty state after Remove all', async () => {
    await renderApp(RUNNING);
    for (const name of ['Settings', 'Remove all shields and schedules', 'Remove all']) {
        await pressControl(name);
    }
    expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
});

describe('while a slow Remove all is pending', () => {
    const startSlowRemoval = async () => {
        const app = await renderApp(RUNNING);
        const { screenTime } = app.phone.ports;
        const { clearAll } = screenTime;
        jest.spyOn(screenTime, 'clearAll').mockImplementation(() =>
            new Promise(resolve => setTimeout(resolve, 2000)).then(clearAll),
        );
        for (const name of ['Settings', 'Remove all shields and schedules', 'Remove all']) {
            await pressControl(name);
        }
        return app;
    };

    it('shows its confirm button as busy', async () => {
        await startSlowRemoval();
        expect(screen.getByRole('button', { name: 'Remove all' })).toBeBusy();
    });

    it('disables Cancel, which could no longer stop it', async () => {
        await startSlowRemoval();
        expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    });

    it('closes the dialog on completion', async () => {
        const { advanceTime } = await startSlowRemoval();
        await advanceTime(3);
        expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    });

    it('ignores Close, which would hide the progress', async () => {
        await startSlowRemoval();
        await pressControl('Close');
        expect(screen.getByRole('button', { name: 'Remove all' })).toBeBusy();
    });
});

describe('after Remove all erases an unreadable purchase record, with a slow App Store', () => {
    const removeUnreadableData = async () => {
        const app = await renderApp({ ...RUNNING, pro: true, prepare: ({ store }) => store.corrupt() });
        const slowOwnership = new Promise(resolve => setTimeout(resolve, 20_000, 'owned'));
        jest.spyOn(app.phone.ports.billing, 'readOwnership').mockReturnValue(slowOwnership);
        await pressControl('Remove all shields and schedules');
        await pressControl('Remove all');
        return app;
    };

    it('closes the dialog before the App Store answers', async () => {
        const { advanceTime } = await removeUnreadableData();
        await advanceTime(1);
        expect(screen.queryByRole('button', { name: 'Remove all' })).toBeNull();
    });

    it('restores Pro when the App Store answers', async () => {
        const { advanceTime } = await removeUnreadableData();
        await advanceTime(20);
        await pressControl('Settings');
        expect(screen.getByText('Pro')).toBeOnTheScreen();
    });
});

it.each([
    ['Remove all shields and schedules', 'Settings'],
    ['Delete schedule', /^Edit Focus/],
])('does not show "%s" as busy before it is confirmed', async (actionButton, screenButton) => {
    await renderApp(RUNNING);
    await pressControl(screenButton);
    await pressControl(actionButton);
    expect(screen.getByRole('button', { name: actionButton })).not.toBeBusy();
});

it('closes the dialog after Start now', async () => {
    await renderApp({ ...RUNNING, time: '2030-01-07T20:00' });
    for (const name of ['Actions for Focus', 'Start now', 'Start']) {
        await pressControl(name);
    }
    expect(screen.getByText('Started by you, until 21:00.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

it('keeps a menu open when an earlier, slow toggle completes', async () => {
    const { phone, advanceTime } = await renderApp(RUNNING);
    jest.spyOn(phone.ports.screenTime, 'unregister').mockReturnValue(new Promise(resolve => setTimeout(resolve, 2000)));
    await pressControl('Focus', 'switch');
    await pressControl('Actions for Focus');
    await advanceTime(3);
    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
});

it('steps a refunded break length back to the free value', async () => {
    await renderApp({ pro: true, schedules: [{ breakMinutes: 10 }], prepare: phone => phone.billing.refund() });
    for (const name of [/^Edit Focus/, /^Breaks/, 'Decrease minutes per break']) {
        await pressControl(name);
    }
    expect(screen.getByText('3 a day, 5 min each')).toBeOnTheScreen();
});

it('warns that a new draft needs its apps picked again after a revocation', async () => {
    const { phone } = await renderApp({});
    await pressControl('Create');
    await pressControl(/^Choose apps/);
    await act(() => phone.setAuthorization('denied'));
    await pressControl('Save');
    expect(screen.getByText('Not registered')).toBeOnTheScreen();
    expect(screen.getByText(/Choose the apps again/)).toBeOnTheScreen();
});

it('applies the chosen appearance to system UI', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({});
    await pressControl('Settings');
    await pressControl('Light', 'radio');
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['light']]);
});

it('asks again when the end of a lock moved while its confirmation was open', async () => {
    const schedules = [{ strict: true, allDay: true, enabled: false }];
    const { advanceTime } = await renderApp({ pro: true, time: '2030-01-07T23:58', schedules });
    await pressControl('Focus', 'switch');
    await advanceTime(300);
    await pressControl('Lock');
    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lock' })).toBeOnTheScreen();
});

it('keeps a typed name when a preset is applied', async () => {
    await renderApp({});
    await pressControl('Create');
    await userEvent.paste(screen.getByLabelText('Name'), 'Thesis');
    await pressControl('Study');
    expect(screen.getByText('16:00–19:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Thesis');
});

it('shows a notice when a new card is added below the visible ones', async () => {
    await renderApp({ pro: true, schedules: [{}, {}] });
    for (const name of ['New schedule', /^Choose apps/, 'Save']) {
        await pressControl(name);
    }
    expect(screen.getByText('Saved at the end of your list.')).toBeOnTheScreen();
});

it('shows "On a break" when no shield will follow the break', async () => {
    await renderApp({
        schedules: [{ id: 'focus', enabled: false }],
        async prepare(phone, app) {
            await app.startNow('focus', 15);
            await phone.stayAwakeUntil(phone.state.clock.now + 12 * 60_000);
            await phone.tapPrimary({ app: THREE_APPS[0] });
        },
    });
    expect(screen.getByText('On a break')).toBeOnTheScreen();
    expect(screen.getByText('No schedule is due to start.')).toBeOnTheScreen();
});
