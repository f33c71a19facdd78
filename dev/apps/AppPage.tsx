import React from 'react';
import AppIcon from '../phone/AppIcon';
import { type ArtworkName, colorsOf } from '../phone/artwork';
import styles from './AppPage.module.css';

interface AppPageProps {
    name: ArtworkName;
    children: React.ReactNode;
}

const AppPage: React.FC<AppPageProps> = ({ name, children }) => (
    <section className={styles.page} style={colorsOf(name)} aria-label={name} tabIndex={0}>
        <div className={styles.title}>
            <h1>{name}</h1>
            <AppIcon name={name} size={34} />
        </div>
        {children}
    </section>
);

export default AppPage;
