import type { Palette } from './types';

export const LIGHT_PALETTE: Palette = {
    canvas: '#F5F5F5',
    surface: '#FFFFFF',
    ink: '#1E1E1E',
    inkSoft: '#565A60',
    accent: '#0B66C3',
    positive: '#007A1F',
    danger: '#C22E26',
    caution: '#8A5A00',
    onFill: '#FFFFFF',
    outline: '#7C828C',
    hairline: '#D1D5DB',
    switchOn: '#009A26',
    switchThumb: '#FFFFFF',
    scrim: '#1E1E1E73',
    shadow: '#1E1E1E14',
    glow: '#007A1F40',
};
