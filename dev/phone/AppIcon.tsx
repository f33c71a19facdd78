import React from 'react';
import { DARK_PALETTE } from '../../src/theme/dark';
import { STILLHOUR } from '../simulator/savedPreview';
import styles from './AppIcon.module.css';
import { ARTWORK, type ArtworkName, colorsOf } from './artwork';
import StillhourMark from './StillhourMark';

export type IconName = ArtworkName | typeof STILLHOUR;

interface AppIconProps {
    name: IconName;
    size?: number;
}

const AppIcon: React.FC<AppIconProps> = ({ name, size = 30 }) => {
    if (name === STILLHOUR) {
        return (
            <span className={styles.icon} style={{ width: size, background: DARK_PALETTE.canvas }} aria-hidden>
                <StillhourMark size={size * 0.76} />
            </span>
        );
    }
    const { Glyph } = ARTWORK[name];
    return (
        <span className={styles.icon} style={{ width: size, ...colorsOf(name) }} aria-hidden>
            <Glyph size={size * 0.56} />
        </span>
    );
};

export default AppIcon;
