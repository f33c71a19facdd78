import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD, MENU, REFUSALS } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { usePorts } from '../context/PortsContext';
import { useAttempt } from '../hooks/useAttempt';
import { SPACE } from '../theme/tokens';
import type { ScheduleView } from '../types/snapshot';
import type { Moment } from '../types/time';
import { momentOf, toLocal } from '../utils/localTime';
import { dateTimeText, timeText } from '../utils/timeText';
import Button from './Button';
import Note from './Note';
import RepairButton from './RepairButton';

const notesFor = (card: ScheduleView, moment: Moment, uses24Hours: boolean): React.ComponentProps<typeof Note>[] => {
    const { refusal, runningBreak, startedUntil, resumesAt } = card;
    const mismatches = card.state === 'mismatch' ? card.mismatches : [];
    const notApplied = card.notApplied.map(feature => CARD.proFeatures[feature]).join(', ');
    return [
        refusal !== null && { icon: Info, text: REFUSALS[refusal] },
        ...mismatches.map(reason => ({ icon: Info, text: CARD.mismatches[reason] })),
        card.schedule.needsRepick && ({ icon: CircleAlert, text: CARD.needsRepick, tone: 'caution' } as const),
        runningBreak !== null && {
            icon: Coffee,
            text: CARD.onBreak(timeText(toLocal(moment, runningBreak.until), uses24Hours)),
        },
        startedUntil !== null && { icon: Play, text: CARD.startedUntil(timeText(startedUntil, uses24Hours)) },
        resumesAt !== null && { icon: Pause, text: CARD.paused(dateTimeText(resumesAt, uses24Hours)) },
        notApplied !== '' && { icon: Info, text: CARD.notApplied(notApplied) },
    ].filter(note => note !== false);
};

interface CardNotesProps {
    card: ScheduleView;
}

/** What lies behind a card's status, and the button that deals with it. */
const CardNotes: React.FC<CardNotesProps> = ({ card }) => {
    const { clock } = usePorts();
    const blocker = useBlocker();
    const attempt = useAttempt();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const notes = notesFor(card, momentOf(clock), uses24Hours);
    const { id, name } = card.schedule;
    if (notes.length === 0) {
        return null;
    }

    const handleResume = () => attempt(confirmed => blocker.resume(id, confirmed), name);

    return (
        <View style={styles.notes}>
            {notes.map(note => (
                <Note key={note.text} {...note} />
            ))}
            {(card.state === 'mismatch' || card.refusal !== null) && <RepairButton subject={name} />}
            {card.paused && <Button title={MENU.resume} label={CARD.resume(name)} icon={Play} onPress={handleResume} />}
        </View>
    );
};

const styles = StyleSheet.create({
    notes: { gap: SPACE.tight, paddingHorizontal: SPACE.base, paddingBottom: SPACE.base },
});

export default CardNotes;
