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
}
