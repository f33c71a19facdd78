import ChartColumn from 'lucide-react-native/icons/chart-column';
import Coffee from 'lucide-react-native/icons/coffee';
import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import React from 'react';
import { MENU, OVERVIEW } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useAttempt } from '../hooks/useAttempt';
import { useCard } from '../hooks/useCard';
import { useOpenDraft } from '../hooks/useOpenDraft';
import { useStrictLock } from '../hooks/useStrictLock';
import BreakHistory from './BreakHistory';
import ListRow from './ListRow';
import MenuList from './MenuList';
import PauseOptions from './PauseOptions';
import StartNowForm from './StartNowForm';

interface CardMenuProps {
    id: string;
}

const CardMenu: React.FC<CardMenuProps> = ({ id }) => {
    const blocker = useBlocker();
    const dialog = useDialog();
    const attempt = useAttempt();
    const openDraft = useOpenDraft();
    const { locked, unlessLocked } = useStrictLock(id);
    const card = useCard(id);
    if (!card) {
        return null;
    }
    const { schedule } = card;
    const opening = (title: string, content: React.ReactNode) => () =>
        dialog.open({ title, subject: schedule.name, content });

    const handleEndBreak = () => attempt(() => blocker.endBreak(id));
    const handleStart = opening(MENU.startNow, <StartNowForm schedule={schedule} />);
    const handleStop = () => attempt(() => blocker.stopNow(id));
    const handlePause = unlessLocked(opening(MENU.pause, <PauseOptions id={id} />));
    const handleResume = () => attempt(confirmed => blocker.resume(id, confirmed), schedule.name);
    const handleHistory = opening(MENU.history, <BreakHistory id={id} />);
    const handleDuplicate = () => {
        dialog.close();
        openDraft(blocker.duplicateDraft(schedule));
    };

    return (
        <MenuList>
            {card.runningBreak && <ListRow icon={Coffee} title={OVERVIEW.endBreak} onPress={handleEndBreak} />}
            {card.startedUntil !== null && (
                <ListRow icon={Square} title={MENU.stopNow} dimmed={locked} onPress={handleStop} />
            )}
            <ListRow icon={Hourglass} title={MENU.startNow} opens onPress={handleStart} />
            {card.paused && <ListRow icon={Play} title={MENU.resume} onPress={handleResume} />}
            {schedule.enabled && (
                <ListRow icon={Pause} title={MENU.pause} opens dimmed={locked} onPress={handlePause} />
            )}
            <ListRow icon={ChartColumn} title={MENU.history} opens onPress={handleHistory} />
            <ListRow icon={Copy} title={MENU.duplicate} opens onPress={handleDuplicate} />
        </MenuList>
    );
};

export default CardMenu;
