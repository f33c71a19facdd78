import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { useBusy } from '../hooks/useBusy';
import { SPACE } from '../theme/tokens';
import Divider from './Divider';
import Glyph from './Glyph';
import Row from './Row';
import Tappable from './Tappable';
import Words from './Words';

interface ListRowProps {
    icon: LucideIcon;
    title: string;
    /** It leads to a screen or a dialog. */
    opens?: boolean;
    dimmed?: boolean;
    onPress?(): unknown;
    /** Its value. */
    children?: React.ReactNode;
}

/** A full-width row in Settings or a menu. */
const ListRow: React.FC<ListRowProps> = ({ icon, title, opens = false, dimmed = false, onPress, children }) => {
    const { palette } = useLook();
    const [busy, handlePress] = useBusy(() => onPress?.());
    const face = (
        <Row gap="base" style={styles.row}>
            <Glyph icon={icon} tone="accent" />
            <Row spread style={styles.label}>
                <Words size="large">{title}</Words>
                {children}
            </Row>
            {busy && <ActivityIndicator aria-hidden color={palette.inkSoft} />}
            {opens && <Glyph icon={ChevronRight} tone="inkSoft" />}
        </Row>
    );
    return (
        <>
            {onPress ? (
                <Tappable aria-label={title} aria-busy={busy} dimmed={dimmed} onPress={handlePress}>
                    {face}
                </Tappable>
            ) : (
                <View accessible>{face}</View>
            )}
            <Divider />
        </>
    );
};

const styles = StyleSheet.create({
    row: { padding: SPACE.base },
    label: { flex: 1 },
});

export default ListRow;
