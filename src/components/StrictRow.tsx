import Lock from 'lucide-react-native/icons/lock';
import React, { memo } from 'react';
import { COMMON, EDITOR } from '../constants/strings';
import { useStrictLock } from '../hooks/useStrictLock';
import Card from './Card';
import FieldRow from './FieldRow';
import Toggle from './Toggle';

interface StrictRowProps {
    id: string;
    strict: boolean;
    onChange(changes: { strict: boolean }): void;
}

const StrictRow: React.FC<StrictRowProps> = ({ id, strict, onChange }) => {
    const { locked, unlessLocked } = useStrictLock(id);
    const toggleStrict = () => onChange({ strict: !strict });
    return (
        <Card flush>
            <FieldRow icon={Lock} title={COMMON.strict} summary={EDITOR.strictText} proOnly>
                <Toggle
                    label={COMMON.strict}
                    on={strict}
                    dimmed={locked && strict}
                    onChange={strict ? unlessLocked(toggleStrict) : toggleStrict}
                />
            </FieldRow>
        </Card>
    );
};

export default memo(StrictRow);
