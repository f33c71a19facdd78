import React from 'react';
import { APPS } from '../simulator/catalog';
import { STILLHOUR } from '../simulator/savedPreview';
import { BROWSER, SETTINGS } from '../simulator/simulator';
import styles from './Launcher.module.css';
import LauncherIcon from './LauncherIcon';

const Launcher: React.FC = () => (
    <section className={styles.launcher} aria-label="Home screen" data-dark>
        <ul className={styles.grid}>
            {APPS.map(({ name }) => (
                <LauncherIcon key={name} name={name} />
            ))}
        </ul>
        <ul className={styles.dock}>
            <LauncherIcon name={BROWSER} />
            <LauncherIcon name={STILLHOUR} />
            <LauncherIcon name={SETTINGS} />
        </ul>
    </section>
);

export default Launcher;
