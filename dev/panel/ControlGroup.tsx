import React from 'react';
import styles from './controls.module.css';

interface ControlGroupProps {
    title: string;
    /** How things stand, shown beside the title. */
    reading?: string;
    children: React.ReactNode;
}

const ControlGroup: React.FC<ControlGroupProps> = ({ title, reading, children }) => (
    <div className={styles.group} role="group" aria-label={title}>
        <div className={styles.title}>
            <h3>{title}</h3>
            <span>{reading}</span>
        </div>
        {children}
    </div>
);

export default ControlGroup;
