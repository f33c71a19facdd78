import Lock from 'lucide-react-native/icons/lock';
import React, { useState } from 'react';
import Banner from '../components/Banner';
import Button from '../components/Button';
import DeleteButton from '../components/DeleteButton';
import DraftFields from '../components/DraftFields';
import PermissionBanner from '../components/PermissionBanner';
import PresetPicker from '../components/PresetPicker';
import ScreenBody from '../components/ScreenBody';
import ScreenFrame from '../components/ScreenFrame';
import WeekChart from '../components/WeekChart';
import Words from '../components/Words';
import { COMMON, EDITOR, PERMISSION } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import { useCard } from '../hooks/useCard';
import { useDraft } from '../hooks/useDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import type { RouteProps } from '../types/navigation';
import { timeText } from '../utils/timeText';

const EditorScreen: React.FC<RouteProps<'Editor'>> = ({ navigation, route }) => {
    const { draft: opened } = route.params;
    const blocker = useBlocker();
    const attempt = useAttempt();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const card = useCard(opened.id);
    // Fixed at opening, or the screen would change under the user as Save slides it away.
    const [isNew] = useState(!card);
    const form = useDraft(opened);
    const leave = useLeaveGuard(form.changed);
    const { draft } = form;
    const missing = form.errorIn();
    const lockedUntil = card?.lockedUntil ?? null;

    const handleSave = async () => {
        if (await attempt(confirmed => blocker.save(draft, confirmed), draft.name)) {
            leave();
        }
    };

    const footer = (
        <>
            {!!missing && (
                <Words size="small" tone="inkSoft" centered>
                    {missing}
                </Words>
            )}
            <Button title={EDITOR.save} variant="go" large dimmed={!!missing} onPress={handleSave} />
        </>
    );

    return (
        <ScreenFrame title={isNew ? EDITOR.newTitle : EDITOR.editTitle} onBack={navigation.goBack}>
            <ScreenBody footer={footer}>
                <PermissionBanner text={PERMISSION.savingText} />
                {lockedUntil !== null && (
                    <Banner
                        icon={Lock}
                        title={COMMON.strictUntil(timeText(lockedUntil, uses24Hours))}
                        text={EDITOR.lockedText}
                    />
                )}
                {isNew && <PresetPicker onPick={form.update} />}
                <DraftFields form={form} />
                <WeekChart windows={[draft]} />
                {!isNew && <DeleteButton schedule={opened} onDeleted={leave} />}
            </ScreenBody>
        </ScreenFrame>
    );
};

export default EditorScreen;
