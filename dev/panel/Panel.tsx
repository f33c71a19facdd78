import X from 'lucide-react-native/icons/x';
import React, { useEffect, useRef, useState } from 'react';
import ClockControls from './ClockControls';
import FaultControls from './FaultControls';
import InstallControls from './InstallControls';
import styles from './Panel.module.css';
import StoreControls from './StoreControls';

interface PanelProps {
    /** Matters only in a narrow window, where the panel is a drawer. */
    open: boolean;
    onClose(): void;
    onReset(): void;
}

const Panel: React.FC<PanelProps> = ({ open, onClose, onReset }) => {
    const [report, setReport] = useState('');
    const closeButton = useRef<HTMLButtonElement>(null);

    useEffect(() => {
        if (open) {
            closeButton.current?.focus({ preventScroll: true });
        }
    }, [open]);

    const handleKeyDown = ({ key }: React.KeyboardEvent) => {
        if (open && key === 'Escape') {
            onClose();
        }
    };

    return (
        <>
            {open && <div className={styles.veil} onClick={onClose} />}
            <aside className={styles.panel} data-open={open} aria-label="Simulator" onKeyDown={handleKeyDown}>
                <div className={styles.heading}>
                    <h2>Simulator</h2>
                    <p>iOS is simulated here. Nothing real is blocked.</p>
                    <button ref={closeButton} className={styles.close} aria-label="Hide simulator" onClick={onClose}>
                        <X size={20} />
                    </button>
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
