import React from 'react';
import StillhourMark from '../phone/StillhourMark';
import styles from './Guide.module.css';

const Guide: React.FC = () => (
    <aside className={styles.guide} aria-label="How to try it">
        <StillhourMark size={44} />
        <h2>Try it in a minute</h2>
        <ol>
            <li>Make a schedule with three apps, and save it.</li>
            <li>Click the bar at the foot of the phone to leave the app.</li>
            <li>Open a dimmed app, and ask its shield for a break.</li>
            <li>Move the clock on five minutes to see the shield return.</li>
        </ol>
    </aside>
);

export default Guide;
