import React from 'react';
import { PICKER_SHEET } from '../../src/constants/strings';
import styles from './SheetBar.module.css';

interface SheetBarProps {
    title: string;
    onCancel(): void;
    onDone?(): void;
}

const SheetBar: React.FC<SheetBarProps> = ({ title, onCancel, onDone }) => (
    <div className={styles.bar}>
        <button onClick={onCancel}>{PICKER_SHEET.cancel}</button>
        <h2>{title}</h2>
        {onDone && (
            <button className={styles.done} onClick={onDone}>
                {PICKER_SHEET.done}
            </button>
        )}
    </div>
);

export default SheetBar;
