export interface Palette {
    canvas: string;
    surface: string;
    ink: string;
    inkSoft: string;
    accent: string;
    positive: string;
    danger: string;
    caution: string;
    /** A label on accent, positive, danger or caution. */
    onFill: string;
    outline: string;
    hairline: string;
    switchOn: string;
    switchThumb: string;
    /** Lies over the blur behind a dialog, and is dark enough to do the job alone. */
    scrim: string;
    shadow: string;
    glow: string;
}

export type Tone = 'ink' | 'inkSoft' | 'accent' | 'positive' | 'danger' | 'caution' | 'onFill';
