import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { NO_ITEMS } from '../../src/utils/selection';
import { type Seed, seedPreview, THREE_APPS } from '../browser/support/seed';
import { createPhone } from '../standIns/phone';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const EmptyView = () => null;

/** Renders the app with React Native's iOS components, on a simulated phone whose picker returns THREE_APPS. */
export const renderApp = async (seed: Seed) => {
    const { phone: state } = await seedPreview(seed);
    const phone = createPhone(state, { pick: async () => ({ ...NO_ITEMS, appTokens: THREE_APPS }) });
    const onCommit = jest.fn();
    render(
        <Profiler id="app" onRender={onCommit}>
            <App ports={{ ...phone.ports, TimePicker: EmptyView, DatePicker: EmptyView, Backdrop: EmptyView }} />
        </Profiler>,
    );

    const advanceTime = (seconds: number) =>
        act(async () => {
            await phone.stayAwakeUntil(state.clock.now + seconds * 1000);
            await jest.advanceTimersByTimeAsync(seconds * 1000);
        });
    await advanceTime(0);
    return { phone, onCommit, advanceTime };
};

export const pressControl = (name: string | RegExp, role = 'button') =>
    userEvent.press(screen.getByRole(role, { name }));
