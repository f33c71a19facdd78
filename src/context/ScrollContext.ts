import type { HostInstance } from 'react-native';
import { createGuardedContext } from './guardedContext';

/** Scrolls the enclosing ScreenBody until the bottom edge of `view` is visible. */
type ScrollIntoView = (view: HostInstance | null) => void;

export const [ScrollProvider, useScrollIntoView] = createGuardedContext<ScrollIntoView>('ScreenBody');
