import React from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import Words from './Words';

interface CaptionProps {
    text: string;
}

/** Names the field or the group below it. */
const Caption: React.FC<CaptionProps> = ({ text }) => (
    <Words size="small" weight="semibold" tone="inkSoft" style={styles.caption}>
        {text}
    </Words>
);

const styles = StyleSheet.create({
    caption: { flexShrink: 0, paddingHorizontal: SPACE.base - SPACE.tight },
});

export default Caption;
