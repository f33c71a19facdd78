import React, { useContext, useState } from 'react';
import type { TimePickerProps } from '../../src/types/ports';
import { timeText } from '../../src/utils/timeText';
import { useUses24Hours } from '../simulator/SimulatorContext';
import { SheetHostContext } from './SheetHostContext';
import SystemSheet from './SystemSheet';
import styles from './TimePicker.module.css';
import TimeWheels from './TimeWheels';

const POPOVER = { width: 220, height: 204 };
const GAP = 8;
const HOME_INDICATOR_ROOM = 40;

/** Under the pill where it fits, and otherwise over it. */
const placeBeside = (pill: DOMRect, screen: DOMRect): React.CSSProperties => {
    const fitsBelow = pill.bottom + GAP + POPOVER.height <= screen.bottom - HOME_INDICATOR_ROOM;
    return {
        ...POPOVER,
        top: (fitsBelow ? pill.bottom + GAP : pill.top - GAP - POPOVER.height) - screen.top,
        left: Math.max(GAP, pill.right - POPOVER.width - screen.left),
    };
};

const TimePicker: React.FC<TimePickerProps> = ({ label, value, scheme, onChange }) => {
    const host = useContext(SheetHostContext);
    const uses24Hours = useUses24Hours();
    const [position, setPosition] = useState<React.CSSProperties | null>(null);
    const text = timeText(value, uses24Hours);

    const handleOpen = (event: React.MouseEvent) =>
        setPosition(host && placeBeside(event.currentTarget.getBoundingClientRect(), host.getBoundingClientRect()));

    return (
        <>
            <button
                className={styles.pill}
                data-scheme={scheme}
                aria-label={`${label}, ${text}`}
                aria-haspopup="dialog"
                aria-expanded={position !== null}
                onClick={handleOpen}>
                <span>{text}</span>
            </button>
            {position && (
                <SystemSheet label={label} shape="popover" position={position} onDismiss={() => setPosition(null)}>
                    <TimeWheels key={String(uses24Hours)} value={value} uses24Hours={uses24Hours} onChange={onChange} />
                </SystemSheet>
            )}
        </>
    );
};

export default TimePicker;
