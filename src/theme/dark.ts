import type { Palette } from './types';

export const DARK_PALETTE: Palette = {
    canvas: '#36393E',
    surface: '#43464C',
    ink: '#FCFCFC',
    inkSoft: '#C5C8CE',
    accent: '#82BFFF',
    positive: '#58D68D',
    danger: '#FF9D93',
    caution: '#F5C451',
    onFill: '#1E1E1E',
    outline: '#90949C',
    hairline: '#565A60',
    switchOn: '#2FA85C',
    switchThumb: '#FFFFFF',
    scrim: '#141518B3',
    shadow: '#00000033',
    glow: '#58D68D4D',
};
