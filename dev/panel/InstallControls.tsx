import React from 'react';
import { useSimulator } from '../simulator/SimulatorContext';
import ControlGroup from './ControlGroup';
import styles from './controls.module.css';

interface InstallControlsProps {
    onReport(text: string): void;
    onReset(): void;
}

const InstallControls: React.FC<InstallControlsProps> = ({ onReport, onReset }) => {
    const { reinstall } = useSimulator();

    const handleReinstall = async () => {
        await reinstall();
        onReport('Stillhour was deleted and installed again. The store remembers any purchase.');
    };

    return (
        <ControlGroup title="Start over">
            <div className={styles.pair}>
                <button onClick={handleReinstall}>Reinstall</button>
                <button onClick={onReset}>Reset everything</button>
            </div>
        </ControlGroup>
    );
};

export default InstallControls;
