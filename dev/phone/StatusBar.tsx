import React from 'react';
import { formatLocal } from '../../src/utils/localTime';
import { useLocalMinute, useUses24Hours } from '../simulator/SimulatorContext';
import styles from './StatusBar.module.css';

const SIGNAL_BARS = [4.5, 6.5, 9, 11.5];

interface StatusBarProps {
    children: React.ReactNode;
}

const StatusBar: React.FC<StatusBarProps> = ({ children }) => {
    const local = useLocalMinute();
    const pattern = useUses24Hours() ? 'HH:mm' : 'h:mm';
    return (
        <div className={styles.bar}>
            <span role="timer" aria-label="Phone clock">
                {formatLocal(local, pattern)}
            </span>
            <div className={styles.island}>{children}</div>
            <svg width="54" height="13" fill="currentColor" aria-hidden>
                {SIGNAL_BARS.map((height, index) => (
                    <rect key={height} x={index * 5} y={12 - height} width="3.2" height={height} rx="1" />
                ))}
                <rect
                    x="26.5"
                    y="0.5"
                    width="24"
                    height="12"
                    rx="3.8"
                    fill="none"
                    stroke="currentColor"
                    opacity="0.5"
                />
                <rect x="28" y="2" width="17" height="9" rx="2.4" />
                <path d="M52 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.5" />
            </svg>
        </div>
    );
};

export default StatusBar;
