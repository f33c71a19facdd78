import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, { memo, useCallback } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CARD } from '../constants/strings';
import { useDialog } from '../context/DialogContext';
import { useOpenDraft } from '../hooks/useOpenDraft';
import { draftOf } from '../rules/draft';
import { SPACE } from '../theme/tokens';
import type { ScheduleView } from '../types/snapshot';
import Card from './Card';
import CardMenu from './CardMenu';
import CardNotes from './CardNotes';
import CardStatus from './CardStatus';
import CardSummary from './CardSummary';
import Divider from './Divider';
import IconButton from './IconButton';
import ScheduleSwitch from './ScheduleSwitch';

interface ScheduleCardProps {
    card: ScheduleView;
}

const ScheduleCard: React.FC<ScheduleCardProps> = ({ card }) => {
    const dialog = useDialog();
    const openDraft = useOpenDraft();
    const { schedule } = card;
    const { id, name, enabled } = schedule;

    const handleEdit = useCallback(() => openDraft(draftOf(schedule)), [openDraft, schedule]);
    const handleMenu = useCallback(
        () => dialog.open({ title: name, content: <CardMenu id={id} /> }),
        [dialog, id, name],
    );

    return (
        <Card
            flush
            role="group"
            aria-label={name}
            edge={card.state === 'mismatch' ? 'danger' : 'hairline'}
            style={styles.card}>
            <View style={styles.top}>
                <CardSummary schedule={schedule} strict={card.strict} onPress={handleEdit} />
                <View style={styles.switch}>
                    <ScheduleSwitch
                        id={id}
                        name={name}
                        enabled={enabled}
                        locked={enabled && card.lockedUntil !== null}
                    />
                </View>
            </View>
            <Divider />
            <View style={styles.bottom}>
                {/* Extends the tap area of CardSummary, so it takes no VoiceOver or keyboard focus. */}
                <Pressable accessible={false} tabIndex={-1} onPress={handleEdit} style={styles.status}>
                    <CardStatus card={card} />
                </Pressable>
                <IconButton icon={Ellipsis} label={CARD.menu(name)} tone="inkSoft" onPress={handleMenu} />
            </View>
            <CardNotes card={card} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { marginTop: SPACE.base },
    top: { flexDirection: 'row' },
    switch: { paddingTop: SPACE.tight, paddingRight: SPACE.base },
    bottom: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.hair * 2 },
    status: { flex: 1, paddingLeft: SPACE.base, paddingVertical: SPACE.tight },
});

export default memo(ScheduleCard);
