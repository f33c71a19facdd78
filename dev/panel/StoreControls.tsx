import React from 'react';
import type { Ownership, PurchaseResult } from '../../src/types/ports';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import ControlGroup from './ControlGroup';
import styles from './controls.module.css';

const OUTCOMES: Record<PurchaseResult, string> = {
    purchased: 'Purchase succeeds',
    pending: 'Purchase needs approval',
    cancelled: 'Purchase is cancelled',
    failed: 'Purchase fails',
    unavailable: 'Store can’t be reached',
};

const ACCOUNT: Record<Ownership, string | undefined> = { owned: 'Paid', revoked: 'Refunded', unknown: undefined };

interface StoreControlsProps {
    onReport(text: string): void;
}

const StoreControls: React.FC<StoreControlsProps> = ({ onReport }) => {
    const { phone, adjust } = useSimulator();
    const { billing } = phone.state;
    const outcome = useSimulated(() => billing.outcome);
    const account = useSimulated(() => billing.account);
    const awaitingApproval = useSimulated(() => billing.awaitingApproval);

    const handleApprove = async () => {
        if (!billing.awaitingApproval) {
            return onReport(`There is nothing to approve. Choose “${OUTCOMES.pending}”, then buy.`);
        }
        await phone.billing.approve();
        onReport('The purchase was approved.');
    };

    const handleRefund = async () => {
        if (billing.account !== 'owned') {
            return onReport('There is no purchase to refund.');
        }
        await phone.billing.refund();
        onReport('The store has taken the purchase back.');
    };

    return (
        <ControlGroup title="Store" reading={awaitingApproval ? 'Needs approval' : ACCOUNT[account]}>
            <label className={styles.row}>
                Outcome
                <select
                    value={outcome}
                    onChange={event => adjust(billing, { outcome: event.target.value as PurchaseResult })}>
                    {Object.entries(OUTCOMES).map(([value, text]) => (
                        <option key={value} value={value}>
                            {text}
                        </option>
                    ))}
                </select>
            </label>
            <div className={styles.pair}>
                <button onClick={handleApprove}>Approve purchase</button>
                <button onClick={handleRefund}>Refund</button>
            </div>
        </ControlGroup>
    );
};

export default StoreControls;
