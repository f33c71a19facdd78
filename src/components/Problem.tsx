import CircleAlert from 'lucide-react-native/icons/circle-alert';
import React from 'react';
import { View, type ViewProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Note from './Note';

interface ProblemProps extends Pick<ViewProps, 'style'> {
    text: string;
    tone?: 'danger' | 'caution';
}

/** A message beside the thing that it is about, spoken as it appears. */
const Problem: React.FC<ProblemProps> = ({ text, tone = 'danger', style }) => {
    useAnnouncement(text);
    return (
        <View role="alert" style={style}>
            <Note icon={CircleAlert} text={text} tone={tone} />
        </View>
    );
};

export default Problem;
