import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CARD, EDITOR, NOTICES } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { useAttempt } from '../hooks/useAttempt';
import { useBusy } from '../hooks/useBusy';
import type { DraftForm } from '../hooks/useDraft';
import { SPACE } from '../theme/tokens';
import { itemsText } from '../utils/scheduleText';
import { countItems, hasItems } from '../utils/selection';
import Card from './Card';
import FieldRow from './FieldRow';
import Glyph from './Glyph';
import Problem from './Problem';
import Tappable from './Tappable';

interface ItemsRowProps {
    form: DraftForm;
}

const ItemsRow: React.FC<ItemsRowProps> = ({ form: { draft, errorIn, propose } }) => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const notify = useNotify();
    // A new draft has no items, so the error is shown only after an empty pick.
    const [pickedNothing, setPickedNothing] = useState(false);
    const error = pickedNothing ? errorIn('appTokens') : undefined;

    const [picking, handlePick] = useBusy(async () => {
        const outcome = await blocker.pickItems(draft);
        if (outcome.kind === 'failed') {
            notify({ text: NOTICES.pickerFailed, kind: 'warning' });
        } else if (outcome.kind === 'picked') {
            const { selection, keptUntil: until } = outcome;
            setPickedNothing(!hasItems(selection));
            propose({ ...selection, needsRepick: false });
            if (until !== null) {
                await attempt(() => ({ kind: 'strict', until }));
            }
        }
    });

    return (
        <Card flush edge={error ? 'danger' : 'hairline'}>
            <Tappable aria-busy={picking} onPress={handlePick}>
                <FieldRow
                    icon={LayoutGrid}
                    title={EDITOR.chooseApps}
                    summary={itemsText(countItems(draft)) || EDITOR.nothingChosen}>
                    <Glyph icon={ChevronRight} tone="inkSoft" />
                </FieldRow>
            </Tappable>
            {!!error && <Problem text={error} style={styles.problem} />}
            {draft.needsRepick && <Problem text={CARD.needsRepick} tone="caution" style={styles.problem} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    problem: { paddingHorizontal: SPACE.roomy, paddingBottom: SPACE.tight },
});

export default ItemsRow;
