import React from 'react';
import { hasItems } from '../../src/utils/selection';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import styles from './HomeIndicator.module.css';

const HomeIndicator: React.FC = () => {
    const { switchTo } = useSimulator();
    // The label first appears when the home screen has a shielded app to show.
    const hidesLabel = useSimulated(({ saved }) => saved.hasGoneHome || !hasItems(saved.phone.settings.shields));
    const atHome = useSimulated(({ saved }) => saved.front === null);
    const handleGoHome = () => switchTo(null);

    // With the pointer captured, a swipe up ends here just as a tap does.
    const handlePointerDown = (event: React.PointerEvent) => event.currentTarget.setPointerCapture(event.pointerId);

    return (
        <button
            className={styles.indicator}
            data-known={hidesLabel}
            data-at-home={atHome}
            onClick={handleGoHome}
            onPointerDown={handlePointerDown}
            onLostPointerCapture={handleGoHome}>
            <span>Go to home screen</span>
        </button>
    );
};

export default HomeIndicator;
