import React from 'react';
import { LOCAL_PRICE } from '../localBilling';
import AppIcon from '../phone/AppIcon';
import { STILLHOUR } from '../simulator/savedPreview';
import styles from './PurchaseSheet.module.css';
import SheetBar from './SheetBar';
import SystemSheet from './SystemSheet';

const TITLE = 'Confirm purchase';

interface PurchaseSheetProps {
    onAnswer(confirmed: boolean): void;
}

const PurchaseSheet: React.FC<PurchaseSheetProps> = ({ onAnswer }) => (
    <SystemSheet label={TITLE} shape="card" onDismiss={() => onAnswer(false)}>
        <SheetBar title={TITLE} onCancel={() => onAnswer(false)} />
        <div className={styles.product}>
            <AppIcon name={STILLHOUR} size={52} />
            <p>
                <strong>Stillhour Pro</strong>
                <small>One-time charge</small>
            </p>
            <strong>{LOCAL_PRICE}</strong>
        </div>
        <button className={styles.pay} onClick={() => onAnswer(true)}>
            Pay {LOCAL_PRICE}
        </button>
        <p className={styles.note}>This store is simulated. Nothing is charged.</p>
    </SystemSheet>
);

export default PurchaseSheet;
