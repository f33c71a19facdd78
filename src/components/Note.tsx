import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import type { Tone } from '../theme/types';
import Glyph from './Glyph';
import Words from './Words';

interface NoteProps {
    icon: LucideIcon;
    text: string;
    tone?: Tone;
}

const Note: React.FC<NoteProps> = ({ icon, text, tone = 'inkSoft' }) => (
    <View style={styles.note}>
        <Glyph icon={icon} tone={tone} size="small" />
        <Words size="small" tone={tone}>
            {text}
        </Words>
    </View>
);

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: SPACE.tight },
});

export default Note;
