import React from 'react';
import { hasItems, NO_ITEMS, unite } from '../../src/utils/selection';
import { APPS } from '../simulator/catalog';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import { storedPlan } from '../simulator/storedPlan';
import ControlGroup from './ControlGroup';
import styles from './controls.module.css';
import SwitchRow from './SwitchRow';

interface FaultControlsProps {
    onReport(text: string): void;
}

const FaultControls: React.FC<FaultControlsProps> = ({ onReport }) => {
    const { phone, tamper, adjust } = useSimulator();
    const { center } = phone.state;
    const losing = useSimulated(() => center.callbacksToLose > 0);
    const refusing = useSimulated(() => center.refusing);
    const monitorCount = useSimulated(() => Object.keys(center.monitors).length);

    const handleDropMonitors = () => {
        if (monitorCount === 0) {
            return onReport('There are no monitors to drop. Save or turn on a schedule first.');
        }
        tamper(phone.center.forgetAll);
        onReport('The system has forgotten every monitor.');
    };

    const handleDropShields = () => {
        if (!hasItems(phone.settings.read())) {
            return onReport('There are no shields to drop. Move the clock into a window first.');
        }
        tamper(() => phone.settings.write(NO_ITEMS));
        onReport('The system has lifted every shield.');
    };

    const handleStrayShield = () => {
        if (phone.state.authorization !== 'approved') {
            return onReport('Nothing can be shielded until Screen Time access is given.');
        }
        const scheduled = storedPlan(phone)?.plan.tokens.appTokens ?? [];
        const unshielded = APPS.map(({ name }) => name).filter(app => !phone.settings.isShielded({ app }));
        const stray = unshielded.find(app => !scheduled.includes(app)) ?? unshielded.at(0);
        if (!stray) {
            return onReport('Every app has a shield already.');
        }
        tamper(() => phone.settings.write(unite([phone.settings.read(), { ...NO_ITEMS, appTokens: [stray] }])));
        onReport(`${stray} has a shield that nothing asked for.`);
    };

    const handleCorrupt = () => {
        tamper(phone.store.corrupt);
        onReport('Everything that Stillhour had stored is cut off halfway.');
    };

    return (
        <ControlGroup title="Faults">
            <div className={styles.pair}>
                <button onClick={handleDropMonitors}>Drop monitors</button>
                <button onClick={handleDropShields}>Drop shields</button>
                <button onClick={handleStrayShield}>Add a stray shield</button>
                <button onClick={handleCorrupt}>Corrupt stored data</button>
            </div>
            <SwitchRow
                label="Lose the next callback"
                on={losing}
                onChange={on => adjust(center, { callbacksToLose: Number(on) })}
            />
            <SwitchRow label="Refuse new monitors" on={refusing} onChange={on => adjust(center, { refusing: on })} />
        </ControlGroup>
    );
};

export default FaultControls;
