import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { StyleSheet } from 'react-native';
import { COMMON, TROUBLES } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { SPACE } from '../theme/tokens';
import type { Unreadable } from '../types/snapshot';
import Button from './Button';
import Hero from './Hero';
import RemoveAllButton from './RemoveAllButton';
import ScreenBody from './ScreenBody';

interface UnreadableStateProps {
    cause: Unreadable;
}

const UnreadableState: React.FC<UnreadableStateProps> = ({ cause }) => {
    const blocker = useBlocker();
    const notify = useNotify();

    const handleRetry = async () => {
        await blocker.refresh();
        if (blocker.getSnapshot()?.troubles.unreadable) {
            notify({ text: TROUBLES.stillUnreadable, kind: 'warning' });
        }
    };

    return (
        <ScreenBody style={styles.centered}>
            <Hero
                title={TROUBLES.unreadableTitle}
                text={TROUBLES.unreadable[cause]}
                tone="caution"
                icon={TriangleAlert}
            />
            <Button title={COMMON.retry} variant="accent" onPress={handleRetry} />
            <RemoveAllButton />
        </ScreenBody>
    );
};

const styles = StyleSheet.create({
    centered: { justifyContent: 'center', paddingHorizontal: SPACE.base },
});

export default UnreadableState;
