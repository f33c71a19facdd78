import React, { memo, useState } from 'react';
import { useBlocker } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import Toggle from './Toggle';

interface ScheduleSwitchProps {
    id: string;
    name: string;
    enabled: boolean;
    locked: boolean;
}

const ScheduleSwitch: React.FC<ScheduleSwitchProps> = ({ id, name, enabled, locked }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    // It moves at the tap, since iOS can take a while over the monitors, and moves back if the change is refused.
    const [requested, setRequested] = useState<boolean>();

    const handleChange = async (on: boolean) => {
        setRequested(locked ? undefined : on);
        await attempt(confirmed => blocker.setEnabled(id, on, confirmed), name);
        setRequested(latest => (latest === on ? undefined : latest));
    };

    return <Toggle label={name} on={requested ?? enabled} dimmed={locked} onChange={handleChange} />;
};

export default memo(ScheduleSwitch);
