import React, { useDeferredValue, useState } from 'react';
import ScheduleForm from '../components/ScheduleForm';
import ScreenFrame from '../components/ScreenFrame';
import { EDITOR } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { findCard } from '../hooks/useCard';
import type { RouteProps } from '../types/navigation';

const EditorScreen: React.FC<RouteProps<'Editor'>> = ({ navigation, route }) => {
    const { draft } = route.params;
    const isStored = useSnapshot(snapshot => !!findCard(snapshot, draft.id));
    // Kept from the first render, or the title would change during the exit animation after Save.
    const [isNew] = useState(!isStored);
    // The push animation starts at the first commit, so the form renders in a second one while it runs.
    const showsForm = useDeferredValue(true, false);

    return (
        <ScreenFrame title={isNew ? EDITOR.newTitle : EDITOR.editTitle} onBack={navigation.goBack}>
            {showsForm && <ScheduleForm initialDraft={draft} isNew={isNew} />}
        </ScreenFrame>
    );
};

export default EditorScreen;
