import Lock from 'lucide-react-native/icons/lock';
import React, { memo } from 'react';
import { COMMON, EDITOR, NOTICES, PERMISSION } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { useAttempt } from '../hooks/useAttempt';
import { useDraft } from '../hooks/useDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useStrictLock } from '../hooks/useStrictLock';
import { VISIBLE_CARD_COUNT } from '../theme/tokens';
import type { ScheduleDraft } from '../types/schedule';
import { timeText } from '../utils/timeText';
import Banner from './Banner';
import Button from './Button';
import DeleteButton from './DeleteButton';
import DraftFields from './DraftFields';
import DraftWeekChart from './DraftWeekChart';
import PermissionBanner from './PermissionBanner';
import PresetPicker from './PresetPicker';
import ScreenBody from './ScreenBody';
import Words from './Words';

interface ScheduleFormProps {
    initialDraft: ScheduleDraft;
    isNew: boolean;
}

const ScheduleForm: React.FC<ScheduleFormProps> = ({ initialDraft, isNew }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const notify = useNotify();
    const isListLong = useSnapshot(({ cards }) => cards.length >= VISIBLE_CARD_COUNT);
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const { lockedUntil } = useStrictLock(initialDraft.id);
    const form = useDraft(initialDraft);
    const closeEditor = useLeaveGuard(form.changed);
    const { draft } = form;
    const firstError = form.errorIn();

    const handleSave = async () => {
        if (await attempt(confirmed => blocker.save(draft, confirmed), draft.name)) {
            closeEditor();
            if (isNew && isListLong) {
                notify({ text: NOTICES.added, kind: 'done' });
            }
        }
    };

    const footer = (
        <>
            {!!firstError && (
                <Words size="small" tone="inkSoft" centered>
                    {firstError}
                </Words>
            )}
            <Button title={EDITOR.save} variant="go" large dimmed={!!firstError} onPress={handleSave} />
        </>
    );

    return (
        <ScreenBody footer={footer}>
            <PermissionBanner text={PERMISSION.savingText} />
            {lockedUntil !== null && (
                <Banner
                    icon={Lock}
                    title={COMMON.strictUntil(timeText(lockedUntil, uses24Hours))}
                    text={EDITOR.lockedText}
                />
            )}
            {isNew && <PresetPicker onPick={form.applyPreset} />}
            <DraftFields form={form} />
            <DraftWeekChart draft={draft} />
            {!isNew && <DeleteButton schedule={initialDraft} onDeleted={closeEditor} />}
        </ScreenBody>
    );
};

export default memo(ScheduleForm);
