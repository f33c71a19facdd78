import X from 'lucide-react-native/icons/x';
import React, { useEffect, useRef, useState } from 'react';
import ClockControls from './ClockControls';
import FaultControls from './FaultControls';
import InstallControls from './InstallControls';
import styles from './Panel.module.css';
import StoreControls from './StoreControls';

interface PanelProps {
    /** In a narrow window, the panel covers the phone. */
    isDrawer: boolean;
    onClose(): void;
    onReset(): void;
}

const Panel: React.FC<PanelProps> = ({ isDrawer, onClose, onReset }) => {
    const [report, setReport] = useState('');
    const closeButton = useRef<HTMLButtonElement>(null);

    useEffect(() => {
        if (isDrawer) {
            closeButton.current?.focus({ preventScroll: true });
        }
    }, [isDrawer]);

    const handleKeyDown = ({ key }: React.KeyboardEvent) => {
        if (isDrawer && key === 'Escape') {
            onClose();
        }
    };

    return (
        <>
            {isDrawer && <div className={styles.backdrop} onClick={onClose} />}
            <aside className={isDrawer ? styles.drawer : styles.panel} aria-label="Simulator" onKeyDown={handleKeyDown}>
                <div className={styles.heading}>
                    <h2>Simulator</h2>
                    <p>iOS is simulated here. Nothing real is blocked.</p>
                    {isDrawer && (
                        <button
                            ref={closeButton}
                            className={styles.close}
                            aria-label="Hide simulator"
                            onClick={onClose}>
                            <X size={20} />
                        </button>
                    )}
                </div>
                <div className={styles.groups}>
                    <ClockControls onReport={setReport} />
                    <FaultControls onReport={setReport} />
                    <StoreControls onReport={setReport} />
                    <InstallControls onReport={setReport} onReset={onReset} />
                </div>
                <p className={styles.report} role="status">
                    {report || 'The phone is kept in this browser, so a reload picks up where you left off.'}
                </p>
            </aside>
        </>
    );
};

export default Panel;
