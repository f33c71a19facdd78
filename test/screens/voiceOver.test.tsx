import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { RUNNING, RUNNING_STRICT } from '../browser/support/seed';
import { pressControl, renderApp } from './renderApp';

jest.useFakeTimers();

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

it('announces a notice', async () => {
    await renderApp(RUNNING_STRICT);
    await pressControl('Focus', 'switch');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Strict until 18:00');
});

it('announces a validation error', async () => {
    await renderApp(RUNNING);
    await pressControl(/^Edit Focus/);
    await pressControl('Clear name');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Give this schedule a name.');
});

it('announces the permission banner', async () => {
    await renderApp({ authorization: 'denied' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Screen Time access is off');
});

it('closes a dialog on the escape gesture', async () => {
    await renderApp(RUNNING);
    await pressControl('Actions for Focus');
    fireEvent(screen.getByText('Duplicate'), 'accessibilityEscape');
    expect(screen.queryByText('Duplicate')).toBeNull();
});
