import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import React, { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITOR } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import type { DraftForm } from '../hooks/useDraft';
import { BREAK_FIELDS } from '../rules/tiers';
import { SPACE } from '../theme/tokens';
import { breakRuleText, daysText, spelledWindowText } from '../utils/scheduleText';
import BreakField from './BreakField';
import DayChips from './DayChips';
import ExpandingRow from './ExpandingRow';
import ItemsRow from './ItemsRow';
import NameField from './NameField';
import StrictRow from './StrictRow';
import TimeFields from './TimeFields';

interface DraftFieldsProps {
    form: DraftForm;
}

const DraftFields: React.FC<DraftFieldsProps> = ({ form }) => {
    const { draft, errorIn, update } = form;
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const [openTitle, setOpenTitle] = useState<string>();
    const breakError = errorIn(...BREAK_FIELDS);

    const handleToggle = useCallback(
        (title: string) => setOpenTitle(current => (current === title ? undefined : title)),
        [],
    );
    const handleNameChange = useCallback((name: string) => update({ name }), [update]);

    return (
        <View style={styles.fields}>
            <NameField name={draft.name} error={errorIn('name')} onChange={handleNameChange} />
            <ItemsRow form={form} />
            <ExpandingRow
                title={EDITOR.days}
                onToggle={handleToggle}
                icon={CalendarDays}
                summary={daysText(draft.days)}
                error={errorIn('days')}>
                {openTitle === EDITOR.days && <DayChips days={draft.days} onChange={days => update({ days })} />}
            </ExpandingRow>
            <ExpandingRow
                title={EDITOR.time}
                onToggle={handleToggle}
                icon={Clock}
                summary={spelledWindowText(draft, uses24Hours)}
                error={errorIn('startMin', 'endMin')}>
                {openTitle === EDITOR.time && <TimeFields form={form} />}
            </ExpandingRow>
            <ExpandingRow
                title={EDITOR.breaks}
                onToggle={handleToggle}
                icon={Coffee}
                summary={breakError ? undefined : breakRuleText(draft)}
                error={breakError}
                proOnly>
                {openTitle === EDITOR.breaks &&
                    BREAK_FIELDS.map(field => <BreakField key={field} form={form} field={field} />)}
            </ExpandingRow>
            <StrictRow id={draft.id} strict={draft.strict} onChange={form.propose} />
        </View>
    );
};

const styles = StyleSheet.create({
    fields: { gap: SPACE.tight },
});

export default DraftFields;
