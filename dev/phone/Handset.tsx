import React, { useEffect, useRef } from 'react';
import OtherApp from '../apps/OtherApp';
import { STILLHOUR } from '../simulator/savedPreview';
import { useSimulated } from '../simulator/SimulatorContext';
import styles from './Handset.module.css';
import HomeIndicator from './HomeIndicator';
import Launcher from './Launcher';
import StatusBar from './StatusBar';
import StillhourWindow from './StillhourWindow';
import { useScheme } from './useScheme';

interface HandsetProps {
    /** Sits in the middle of the status bar. */
    children: React.ReactNode;
}

const Handset: React.FC<HandsetProps> = ({ children }) => {
    const front = useSimulated(({ saved }) => saved.front);
    const screen = useRef<HTMLDivElement>(null);

    // Tab then starts from the top of whatever has just opened.
    useEffect(() => screen.current?.focus({ preventScroll: true }), [front]);

    return (
        <main className={styles.handset} aria-label="Phone">
            <div ref={screen} tabIndex={-1} className={styles.screen} data-scheme={useScheme()}>
                <StatusBar>{children}</StatusBar>
                <StillhourWindow inFront={front === STILLHOUR} />
                {front !== STILLHOUR && (
                    <div key={front} className={styles.otherApp}>
                        {front === null ? <Launcher /> : <OtherApp name={front} />}
                    </div>
                )}
                <HomeIndicator />
            </div>
        </main>
    );
};

export default Handset;
