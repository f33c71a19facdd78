import React, { useId, useState } from 'react';
import { formatLocal } from '../../src/utils/localTime';
import { useLocalMinute, useSimulator } from '../simulator/SimulatorContext';
import { instantIn, parseLocal } from '../simulator/wallClock';
import styles from './controls.module.css';

const EARLIEST = '2000-01-01T00:00';
const LATEST = '2099-12-31T23:59';

interface DateTimeFormProps {
    onReport(text: string): void;
}

const DateTimeForm: React.FC<DateTimeFormProps> = ({ onReport }) => {
    const { phone } = useSimulator();
    const now = useLocalMinute();
    const [typed, setTyped] = useState<string | null>(null);
    const [problem, setProblem] = useState<string | null>(null);
    const problemId = useId();
    const text = typed ?? formatLocal(now, 'YYYY-MM-DDTHH:mm');

    const handleSubmit = async (event: React.SyntheticEvent) => {
        event.preventDefault();
        const local = parseLocal(text);
        if (local === null || text < EARLIEST || text > LATEST) {
            return setProblem('Enter a full date and time, in a year from 2000 to 2099.');
        }
        const instant = instantIn(phone.state.clock.zone, local);
        if (instant === null) {
            return setProblem('The clocks skip that time in this zone. Try an hour later.');
        }
        await phone.setClock({ now: instant });
        setTyped(null);
        setProblem(null);
        onReport('The clock was set, as in the system’s settings.');
    };

    return (
        <>
            <form className={styles.row} noValidate onSubmit={handleSubmit}>
                <input
                    type="datetime-local"
                    value={text}
                    min={EARLIEST}
                    max={LATEST}
                    aria-label="Date and time"
                    aria-invalid={problem !== null}
                    aria-describedby={problem ? problemId : undefined}
                    onChange={event => setTyped(event.target.value)}
                />
                <button>Set clock</button>
            </form>
            {problem && (
                <p id={problemId} className={styles.error} role="alert">
                    {problem}
                </p>
            )}
        </>
    );
};

export default DateTimeForm;
