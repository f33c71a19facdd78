import { act, screen } from '@testing-library/react-native';
import { RUNNING, RUNNING_STRICT } from '../browser/support/seed';
import { renderApp } from './renderApp';

jest.useFakeTimers();

/** Longer than the launch's authorization check and the grace period after a boundary. */
const SETTLE_SECONDS = 60;

it('does not re-render Home while nothing shown changes', async () => {
    const { onCommit, advanceTime } = await renderApp(RUNNING);
    await advanceTime(SETTLE_SECONDS);
    onCommit.mockClear();
    // The week's line for now moves at 10:05.
    await advanceTime(230);
    expect(onCommit).not.toHaveBeenCalled();
});

it('does not re-render Home on a foreground event that finds no change', async () => {
    const { phone, onCommit, advanceTime } = await renderApp(RUNNING);
    await advanceTime(SETTLE_SECONDS);
    onCommit.mockClear();
    await act(phone.bringAppForward);
    expect(onCommit).not.toHaveBeenCalled();
});

it('does not poll the store or iOS between boundaries', async () => {
    const { phone, advanceTime } = await renderApp(RUNNING);
    await advanceTime(SETTLE_SECONDS);
    const readStore = jest.spyOn(phone.ports.store, 'read');
    const readStatus = jest.spyOn(phone.ports.screenTime, 'readStatus');
    await advanceTime(7 * 3600);
    expect(readStore).not.toHaveBeenCalled();
    expect(readStatus).not.toHaveBeenCalled();
});

it('updates the card when its window ends', async () => {
    const { advanceTime } = await renderApp({ ...RUNNING, time: '2030-01-07T17:59' });
    await advanceTime(60);
    expect(screen.getByText('Next: Tue 09:00')).toBeOnTheScreen();
});

it('unlocks a strict schedule’s switch when its window ends', async () => {
    const { advanceTime } = await renderApp({ ...RUNNING_STRICT, time: '2030-01-07T17:59' });
    expect(screen.getByRole('switch', { name: 'Focus' })).toBeDisabled();
    await advanceTime(60);
    expect(screen.getByRole('switch', { name: 'Focus' })).toBeEnabled();
});
