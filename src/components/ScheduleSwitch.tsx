import React, { useState } from 'react';
import { useBlocker } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import type { ScheduleView } from '../types/snapshot';
import Toggle from './Toggle';

interface ScheduleSwitchProps {
    card: ScheduleView;
}

const ScheduleSwitch: React.FC<ScheduleSwitchProps> = ({ card }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const { id, name, enabled } = card.schedule;
    const locked = enabled && card.lockedUntil !== null;
    // It moves at the tap, since iOS can take a while over the monitors, and moves back if the change is refused.
    const [requested, setRequested] = useState<boolean>();

    const handleChange = async (on: boolean) => {
        setRequested(locked ? undefined : on);
        await attempt(confirmed => blocker.setEnabled(id, on, confirmed), name);
        setRequested(latest => (latest === on ? undefined : latest));
    };

    return <Toggle label={name} on={requested ?? enabled} dimmed={locked} onChange={handleChange} />;
};

export default ScheduleSwitch;
