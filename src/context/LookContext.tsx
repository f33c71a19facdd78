import React, { useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PALETTES } from '../theme/palettes';
import { MOTION_MS } from '../theme/tokens';
import type { Palette } from '../theme/types';
import type { ColorScheme } from '../types/ports';
import { useSnapshot } from './BlockerContext';
import { createGuardedContext } from './guardedContext';

interface Look {
    scheme: ColorScheme;
    palette: Palette;
    /** Zero under Reduce Motion. */
    motionMs: number;
}

const [LookContext, useLook] = createGuardedContext<Look>('LookProvider');

const LookProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const appearance = useSnapshot(snapshot => snapshot.appearance);
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = appearance === 'system' ? systemScheme : appearance;
    const motionMs = useReducedMotion() ? 0 : MOTION_MS;
    const look = useMemo<Look>(() => ({ scheme, palette: PALETTES[scheme], motionMs }), [scheme, motionMs]);

    // System UI, such as the app picker, takes its colours from this.
    useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance), [appearance]);

    return <LookContext value={look}>{children}</LookContext>;
};

export { LookProvider, useLook };
