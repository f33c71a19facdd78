import React from 'react';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import styles from './HomeIndicator.module.css';

const HomeIndicator: React.FC = () => {
    const { switchTo } = useSimulator();
    const known = useSimulated(({ saved }) => saved.hasGoneHome);
    const atHome = useSimulated(({ saved }) => saved.front === null);
    const handleGoHome = () => switchTo(null);

    // With the pointer captured, a swipe up ends here just as a tap does.
    const handlePointerDown = (event: React.PointerEvent) => event.currentTarget.setPointerCapture(event.pointerId);

    return (
        <button
            className={styles.indicator}
            data-known={known}
            data-at-home={atHome}
            onClick={handleGoHome}
            onPointerDown={handlePointerDown}
            onLostPointerCapture={handleGoHome}>
            <span>Go to home screen</span>
        </button>
    );
};

export default HomeIndicator;
