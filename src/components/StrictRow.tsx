import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { COMMON, EDITOR } from '../constants/strings';
import type { DraftForm } from '../hooks/useDraft';
import { useStrictLock } from '../hooks/useStrictLock';
import Card from './Card';
import FieldRow from './FieldRow';
import Toggle from './Toggle';

interface StrictRowProps {
    form: DraftForm;
}

const StrictRow: React.FC<StrictRowProps> = ({ form: { draft, propose } }) => {
    const { locked, unlessLocked } = useStrictLock(draft.id);
    const flip = () => propose({ strict: !draft.strict });
    return (
        <Card flush>
            <FieldRow icon={Lock} title={COMMON.strict} summary={EDITOR.strictText} proOnly>
                <Toggle
                    label={COMMON.strict}
                    on={draft.strict}
                    dimmed={locked && draft.strict}
                    onChange={draft.strict ? unlessLocked(flip) : flip}
                />
            </FieldRow>
        </Card>
    );
};

export default StrictRow;
