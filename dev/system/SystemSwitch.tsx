import React from 'react';
import styles from './SystemSwitch.module.css';

interface SystemSwitchProps {
    on: boolean;
    onChange(on: boolean): void;
}

/** Takes its name from the label around it. */
const SystemSwitch: React.FC<SystemSwitchProps> = ({ on, onChange }) => (
    <input
        className={styles.switch}
        type="checkbox"
        role="switch"
        checked={on}
        onChange={event => onChange(event.target.checked)}
    />
);

export default SystemSwitch;
