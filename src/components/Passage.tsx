import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';
import Words from './Words';

interface PassageProps {
    title: string;
    text?: string;
    badge?: React.ReactNode;
}

/** A label over a softer line. In a row it takes the room that is left. */
const Passage: React.FC<PassageProps> = ({ title, text, badge }) => (
    <View style={styles.passage}>
        <Row style={styles.heading}>
            <Words weight="semibold">{title}</Words>
            {badge}
        </Row>
        {!!text && <Words tone="inkSoft">{text}</Words>}
    </View>
);

const styles = StyleSheet.create({
    passage: { flexGrow: 1, flexShrink: 1, gap: 2 },
    heading: { flexWrap: 'wrap' },
});

export default memo(Passage);
