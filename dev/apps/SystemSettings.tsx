import React from 'react';
import AppIcon from '../phone/AppIcon';
import { STILLHOUR } from '../simulator/savedPreview';
import { SETTINGS } from '../simulator/simulator';
import { useSimulated, useSimulator } from '../simulator/SimulatorContext';
import cells from '../system/cells.module.css';
import SystemSwitch from '../system/SystemSwitch';
import AppPage from './AppPage';

const SystemSettings: React.FC = () => {
    const { phone, switchTo } = useSimulator();
    const approved = useSimulated(() => phone.state.authorization === 'approved');
    return (
        <AppPage name={SETTINGS}>
            <h2>{STILLHOUR}</h2>
            <div className={cells.group}>
                <label className={cells.cell}>
                    <AppIcon name="Screen Time" />
                    <span className={cells.text}>Screen Time access</span>
                    <SystemSwitch on={approved} onChange={on => phone.setAuthorization(on ? 'approved' : 'denied')} />
                </label>
            </div>
            <p className={cells.footnote}>Turning this off lifts Stillhour’s shields and stops its schedules.</p>
            <div className={cells.group}>
                <button className={cells.cell} onClick={() => switchTo(STILLHOUR)}>
                    <AppIcon name={STILLHOUR} />
                    <span className={cells.link}>Open Stillhour</span>
                </button>
            </div>
        </AppPage>
    );
};

export default SystemSettings;
