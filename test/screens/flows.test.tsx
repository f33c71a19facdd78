import { screen } from '@testing-library/react-native';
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

it('closes the dialog after Start now', async () => {
    await renderApp({ ...RUNNING, time: '2030-01-07T20:00' });
    for (const name of ['Actions for Focus', 'Start now', 'Start']) {
        await pressControl(name);
    }
    expect(screen.getByText('Started by you, until 21:00.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
