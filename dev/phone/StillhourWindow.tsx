import React, { useMemo, useState } from 'react';
import App from '../../App';
import { STILLHOUR } from '../simulator/savedPreview';
import { useSimulated } from '../simulator/SimulatorContext';
import Backdrop from '../system/Backdrop';
import DatePicker from '../system/DatePicker';
import PresentedSheet from '../system/PresentedSheet';
import { SheetHostContext } from '../system/SheetHostContext';
import TimePicker from '../system/TimePicker';
import { confineDialogs } from './confineDialogs';
import styles from './Handset.module.css';

interface StillhourWindowProps {
    inFront: boolean;
}

/** Launched when first opened, then kept mounted out of sight, so that an open draft is there on coming back. */
const StillhourWindow: React.FC<StillhourWindowProps> = ({ inFront }) => {
    const { id, ports } = useSimulated(simulator => simulator.appProcess());
    const app = useMemo(() => <App key={id} ports={{ ...ports, TimePicker, DatePicker, Backdrop }} />, [id, ports]);
    const [sheetHost, setSheetHost] = useState<HTMLElement | null>(null);
    const [launched, setLaunched] = useState(inFront);
    if (inFront && !launched) {
        setLaunched(true);
    }

    return (
        <div
            ref={setSheetHost}
            className={inFront ? styles.window : styles.suspended}
            inert={!inFront}
            aria-hidden={!inFront}>
            <SheetHostContext value={sheetHost}>
                <section ref={confineDialogs} className={styles.app} aria-label={STILLHOUR}>
                    {launched && app}
                </section>
                <PresentedSheet />
            </SheetHostContext>
        </div>
    );
};

export default StillhourWindow;
