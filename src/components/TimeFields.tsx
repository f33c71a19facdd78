import React from 'react';
import { CALENDAR, EDITOR } from '../constants/strings';
import { useLook } from '../context/LookContext';
import { usePorts } from '../context/PortsContext';
import type { DraftForm } from '../hooks/useDraft';
import Row from './Row';
import Toggle from './Toggle';
import Words from './Words';

const EDGES = [
    { field: 'startMin', title: EDITOR.start, label: EDITOR.startTime },
    { field: 'endMin', title: EDITOR.end, label: EDITOR.endTime },
] as const;

interface TimeFieldsProps {
    form: DraftForm;
}

const TimeFields: React.FC<TimeFieldsProps> = ({ form: { draft, update } }) => {
    const { TimePicker } = usePorts();
    const { scheme } = useLook();
    return (
        <>
            <Row spread>
                <Words>{CALENDAR.allDay}</Words>
                <Toggle label={CALENDAR.allDay} on={draft.allDay} onChange={allDay => update({ allDay })} />
            </Row>
            {!draft.allDay &&
                EDGES.map(({ field, title, label }) => (
                    <Row key={field} spread>
                        <Words>{title}</Words>
                        <TimePicker
                            label={label}
                            value={draft[field]}
                            scheme={scheme}
                            onChange={minute => update({ [field]: minute })}
                        />
                    </Row>
                ))}
        </>
    );
};

export default TimeFields;
