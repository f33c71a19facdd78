import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { CARD, COMMON } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { useDialog } from '../context/DialogContext';
import { useOpenDraft } from '../hooks/useOpenDraft';
import { draftOf } from '../rules/draft';
import { SPACE } from '../theme/tokens';
import type { ScheduleView } from '../types/snapshot';
import { daysText, itemsText, windowText } from '../utils/scheduleText';
import { countItems } from '../utils/selection';
import Appear from './Appear';
import Badge from './Badge';
import Card from './Card';
import CardMenu from './CardMenu';
import CardNotes from './CardNotes';
import CardStatus from './CardStatus';
import Divider from './Divider';
import IconButton from './IconButton';
import Row from './Row';
import ScheduleSwitch from './ScheduleSwitch';
import Tappable from './Tappable';
import Words from './Words';

interface ScheduleCardProps {
    card: ScheduleView;
}

const ScheduleCard: React.FC<ScheduleCardProps> = ({ card }) => {
    const dialog = useDialog();
    const openDraft = useOpenDraft();
    const uses24Hours = useSnapshot(snapshot => snapshot.uses24Hours);
    const { schedule, strict } = card;
    const { id, name } = schedule;
    const when = `${daysText(schedule.days)} · ${windowText(schedule, uses24Hours)}`;
    const items = itemsText(countItems(schedule));
    const details = [when, items, ...(strict ? [COMMON.strict] : [])].join(', ');

    const handleEdit = () => openDraft(draftOf(schedule));
    const handleMenu = () => dialog.open({ title: name, content: <CardMenu id={id} /> });

    return (
        <Appear style={styles.place}>
            <Card flush role="group" aria-label={name} edge={card.state === 'mismatch' ? 'danger' : 'hairline'}>
                <View style={styles.top}>
                    <Tappable aria-label={CARD.edit(name, details)} onPress={handleEdit} style={styles.details}>
                        <Row style={styles.heading}>
                            <Words size="large" weight="semibold">
                                {name}
                            </Words>
                            {strict && <Badge text={COMMON.strict} tone="caution" />}
                        </Row>
                        <Words>{when}</Words>
                        <Words size="small" tone="inkSoft">
                            {items}
                        </Words>
                    </Tappable>
                    <View style={styles.switch}>
                        <ScheduleSwitch card={card} />
                    </View>
                </View>
                <Divider />
                <View style={styles.bottom}>
                    {/* Only widens the button above, so it is no stop of its own for VoiceOver or a keyboard. */}
                    <Pressable accessible={false} tabIndex={-1} onPress={handleEdit} style={styles.status}>
                        <CardStatus card={card} />
                    </Pressable>
                    <IconButton icon={Ellipsis} label={CARD.menu(name)} tone="inkSoft" onPress={handleMenu} />
                </View>
                <CardNotes card={card} />
            </Card>
        </Appear>
    );
};

const styles = StyleSheet.create({
    place: { marginTop: SPACE.base },
    top: { flexDirection: 'row' },
    details: { flex: 1, gap: 2, padding: SPACE.base, paddingRight: SPACE.tight },
    heading: { flexWrap: 'wrap' },
    switch: { paddingTop: SPACE.tight, paddingRight: SPACE.base },
    bottom: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.hair * 2 },
    status: { flex: 1, paddingLeft: SPACE.base, paddingVertical: SPACE.tight },
});

export default memo(ScheduleCard);
