import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { StyleSheet } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../constants/strings';
import type { Notice } from '../context/NoticeContext';
import { useShownNotice } from '../hooks/useShownNotice';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import Card from './Card';
import Glyph from './Glyph';
import IconButton from './IconButton';
import Words from './Words';

const KINDS = {
    done: { icon: CircleCheck, tone: 'positive' },
    warning: { icon: TriangleAlert, tone: 'caution' },
    locked: { icon: Lock, tone: 'caution' },
} as const;

interface NoticeCardProps {
    notice: Notice;
}

const NoticeCard: React.FC<NoticeCardProps> = ({ notice }) => {
    const { top } = useSafeAreaInsets();
    const { icon, tone } = KINDS[notice.kind];
    // The notifier only slides a finished notice off the screen, where VoiceOver would still find it.
    if (useShownNotice() !== notice) {
        return null;
    }
    return (
        <Card flush edge={tone} style={[styles.notice, { marginTop: top + SPACE.hair }]}>
            <Glyph icon={icon} tone={tone} />
            <Words role="alert" weight="semibold" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE} style={styles.text}>
                {notice.text}
            </Words>
            <IconButton icon={X} label={COMMON.dismiss} tone="inkSoft" onPress={() => Notifier.hideNotification()} />
        </Card>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: SPACE.tight,
        padding: SPACE.hair,
        paddingLeft: SPACE.base,
        borderRadius: RADIUS.field,
    },
    text: { flex: 1, paddingLeft: SPACE.tight, paddingVertical: SPACE.tight },
});

export default NoticeCard;
