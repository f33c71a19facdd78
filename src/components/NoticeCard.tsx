import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Notice } from '../context/NoticeContext';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import Card from './Card';
import Glyph from './Glyph';
import Words from './Words';

const KINDS = {
    done: { icon: CircleCheck, tone: 'positive' },
    warning: { icon: TriangleAlert, tone: 'caution' },
    locked: { icon: Lock, tone: 'caution' },
} as const;

interface NoticeCardProps {
    notice: Notice;
}

/** The notifier wraps this in a button that dismisses it, so the X is only an icon. */
const NoticeCard: React.FC<NoticeCardProps> = ({ notice }) => {
    const { top } = useSafeAreaInsets();
    const { icon, tone } = KINDS[notice.kind];
    return (
        <Card flush edge={tone} style={[styles.notice, { marginTop: top + SPACE.hair }]}>
            <Glyph icon={icon} tone={tone} />
            <Words role="alert" weight="semibold" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE} style={styles.text}>
                {notice.text}
            </Words>
            <Glyph icon={X} tone="inkSoft" />
        </Card>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: SPACE.tight,
        padding: SPACE.base,
        gap: SPACE.tight,
        borderRadius: RADIUS.field,
    },
    text: { flex: 1 },
});

export default NoticeCard;
