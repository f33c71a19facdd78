import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import React, { useState } from 'react';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ScheduleList from '../components/ScheduleList';
import ScreenFrame from '../components/ScreenFrame';
import UnreadableState from '../components/UnreadableState';
import { COMMON, HOME } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useOpenDraft } from '../hooks/useOpenDraft';
import type { RouteProps } from '../types/navigation';

const HomeScreen: React.FC<RouteProps<'Home'>> = ({ navigation }) => {
    const blocker = useBlocker();
    const openDraft = useOpenDraft();
    const unreadable = useSnapshot(({ troubles }) => troubles.unreadable);
    const empty = useSnapshot(({ cards }) => cards.length === 0);
    const [initialIds] = useState(() => new Set(blocker.getSnapshot()?.cards.map(card => card.schedule.id)));

    const handleCreate = () => openDraft(blocker.newDraft());

    const actions = (
        <>
            {!unreadable && <IconButton icon={Plus} label={HOME.add} onPress={handleCreate} />}
            <IconButton icon={Settings} label={HOME.settings} onPress={() => navigation.navigate('Settings')} />
        </>
    );
    const schedules = empty ? <EmptyState onCreate={handleCreate} /> : <ScheduleList initialIds={initialIds} />;

    return (
        <ScreenFrame title={COMMON.appName} actions={actions}>
            {unreadable ? <UnreadableState cause={unreadable} /> : schedules}
        </ScreenFrame>
    );
};

export default HomeScreen;
