import React from 'react';
import type { AppName, Listing } from '../simulator/catalog';
import AppPage from './AppPage';
import GameBoard from './GameBoard';
import Landscape from './Landscape';
import styles from './MadeUpApp.module.css';

interface MadeUpAppProps {
    app: Listing & { name: AppName };
}

const MadeUpApp: React.FC<MadeUpAppProps> = ({ app: { name, layout, heading, lines } }) => (
    <AppPage name={name}>
        <h2>{heading}</h2>
        {layout === 'board' ? (
            <GameBoard name={name} />
        ) : (
            <ul className={styles[layout]}>
                {lines.map((line, index) => (
                    <li key={line} className={styles.entry}>
                        <Landscape variant={index} />
                        <p>
                            {line}
                            {layout !== 'tiles' && <small>{4 + index * 11} min ago</small>}
                        </p>
                    </li>
                ))}
            </ul>
        )}
    </AppPage>
);

export default MadeUpApp;
