import X from 'lucide-react-native/icons/x';
import React from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../constants/strings';
import { useDialog, useOpenDialog } from '../context/DialogContext';
import { useLook } from '../context/LookContext';
import { usePorts } from '../context/PortsContext';
import { RADIUS, SPACE } from '../theme/tokens';
import Appear from './Appear';
import Card from './Card';
import DoubleTapGuard from './DoubleTapGuard';
import IconButton from './IconButton';
import Words from './Words';

/** Draws whichever dialog is open. */
const DialogHost: React.FC = () => {
    const { Backdrop } = usePorts();
    const { scheme, palette } = useLook();
    const { top, bottom } = useSafeAreaInsets();
    const { close } = useDialog();
    const dialog = useOpenDialog();
    if (!dialog) {
        return null;
    }

    return (
        <Modal transparent aria-label={dialog.title} onRequestClose={close}>
            {/* iOS draws a blur wrongly while a view above it is fading. */}
            <Backdrop scheme={scheme} />
            <Appear by="fade" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
                <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
                <Card
                    key={dialog.title}
                    flush
                    // A flattened view does not receive VoiceOver's escape gesture from its children.
                    collapsable={false}
                    onAccessibilityEscape={close}
                    style={[styles.sheet, { marginTop: top, marginBottom: bottom }]}>
                    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                        <View style={styles.header}>
                            <View style={styles.titles}>
                                <Words role="heading" size="large" weight="heavy">
                                    {dialog.title}
                                </Words>
                                {!!dialog.subject && (
                                    <Words size="large" weight="heavy" tone="accent">
                                        {dialog.subject}
                                    </Words>
                                )}
                            </View>
                            <IconButton icon={X} label={COMMON.close} tone="inkSoft" onPress={close} />
                        </View>
                        {dialog.content}
                    </ScrollView>
                </Card>
            </Appear>
            <DoubleTapGuard key={dialog.title} />
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.tight },
    sheet: { width: '100%', maxWidth: 354, flexShrink: 1, borderRadius: RADIUS.field },
    content: { padding: SPACE.base, gap: SPACE.base },
    header: { flexDirection: 'row', alignItems: 'flex-start', margin: -SPACE.tight },
    titles: { flex: 1, padding: SPACE.tight, gap: 2 },
});

export default DialogHost;
