import React from 'react';
import { formatLocal, MINUTE_MS } from '../../src/utils/localTime';
import { timeText } from '../../src/utils/timeText';
import type { ClockState } from '../../test/standIns/clock';
import { nextBoundary } from '../simulator/nextBoundary';
import { useLocalMinute, useSimulated, useSimulator, useUses24Hours } from '../simulator/SimulatorContext';
import ControlGroup from './ControlGroup';
import styles from './controls.module.css';
import DateTimeForm from './DateTimeForm';
import SwitchRow from './SwitchRow';

const ZONES = [
    Intl.DateTimeFormat().resolvedOptions().timeZone,
    'Pacific/Honolulu',
    'America/Los_Angeles',
    'America/New_York',
    'America/Sao_Paulo',
    'UTC',
    'Europe/London',
    'Europe/Berlin',
    'Africa/Nairobi',
    'Asia/Kolkata',
    'Asia/Tokyo',
    'Australia/Sydney',
    'Pacific/Auckland',
];

interface ClockControlsProps {
    onReport(text: string): void;
}

const ClockControls: React.FC<ClockControlsProps> = ({ onReport }) => {
    const { phone, saved, adjust } = useSimulator();
    const local = useLocalMinute();
    const uses24Hours = useUses24Hours();
    const zone = useSimulated(() => phone.state.clock.zone);
    const ticking = useSimulated(() => saved.ticking);

    const handleAdvance = async (minutes: number) => {
        await phone.stayAwakeUntil(phone.state.clock.now + minutes * MINUTE_MS);
        onReport(`${minutes} min passed with the phone in use.`);
    };

    const handleNextBoundary = async () => {
        const boundary = nextBoundary(phone);
        if (boundary === null) {
            return onReport('No window or break lies ahead. Save or turn on a schedule first.');
        }
        await phone.sleepUntil(boundary);
        onReport('Moved to the next start or end of a block or a break.');
    };

    const handleSetting = (change: Partial<ClockState>) => {
        // The phone announces it a moment later, by when React would have put the control back.
        adjust(phone.state.clock, change);
        return phone.setClock(change);
    };

    return (
        <ControlGroup
            title="Clock"
            reading={`${formatLocal(local, 'ddd D MMM YYYY')}, ${timeText(local, uses24Hours)}`}>
            <div className={styles.row}>
                <button onClick={() => handleAdvance(1)}>+1 min</button>
                <button onClick={() => handleAdvance(5)}>+5 min</button>
                <button onClick={handleNextBoundary}>Next boundary</button>
            </div>
            <DateTimeForm onReport={onReport} />
            <label className={styles.row}>
                Time zone
                <select value={zone} onChange={event => handleSetting({ zone: event.target.value })}>
                    {[...new Set([...ZONES, zone])].map(name => (
                        <option key={name} value={name}>
                            {name.replaceAll('_', ' ')}
                        </option>
                    ))}
                </select>
            </label>
            <SwitchRow label="24-hour clock" on={uses24Hours} onChange={on => handleSetting({ uses24Hours: on })} />
            <SwitchRow label="Clock runs by itself" on={ticking} onChange={on => adjust(saved, { ticking: on })} />
        </ControlGroup>
    );
};

export default ClockControls;
