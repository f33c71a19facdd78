import type { ColorScheme } from '../types/ports';
import { DARK_PALETTE } from './dark';
import { LIGHT_PALETTE } from './light';
import type { Palette } from './types';

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };
