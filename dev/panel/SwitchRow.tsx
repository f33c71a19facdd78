import React from 'react';
import SystemSwitch from '../system/SystemSwitch';
import styles from './controls.module.css';

interface SwitchRowProps extends React.ComponentProps<typeof SystemSwitch> {
    label: string;
}

const SwitchRow: React.FC<SwitchRowProps> = ({ label, on, onChange }) => (
    <label className={styles.row}>
        {label}
        <SystemSwitch on={on} onChange={onChange} />
    </label>
);

export default SwitchRow;
