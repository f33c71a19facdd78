import ChevronDown from 'lucide-react-native/icons/chevron-down';
import React, { memo, useRef } from 'react';
import { type HostInstance, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useLook } from '../context/LookContext';
import { useScrollIntoView } from '../context/ScrollContext';
import { SPACE } from '../theme/tokens';
import Appear from './Appear';
import Card from './Card';
import Divider from './Divider';
import FieldRow, { type FieldRowProps } from './FieldRow';
import Glyph from './Glyph';
import Problem from './Problem';
import Tappable from './Tappable';

interface ExpandingRowProps extends FieldRowProps {
    /** Shown while the row is closed too. */
    error?: string;
    onToggle(title: string): void;
}

/** Expanded while it has `children`. A collapsed row has none, which lets `memo` skip it. */
const ExpandingRow: React.FC<ExpandingRowProps> = ({ error, onToggle, children, ...fieldRowProps }) => {
    const expanded = Boolean(children);
    const scrollIntoView = useScrollIntoView();
    const controls = useRef<HostInstance>(null);
    const flip = {
        transform: [{ rotate: expanded ? '180deg' : '0deg' }],
        transitionProperty: 'transform',
        transitionDuration: useLook().motionMs,
    } as const;
    return (
        <Card flush edge={error ? 'danger' : 'hairline'}>
            <Tappable aria-expanded={expanded} onPress={() => onToggle(fieldRowProps.title)}>
                <FieldRow {...fieldRowProps}>
                    <Animated.View style={flip}>
                        <Glyph icon={ChevronDown} tone="inkSoft" />
                    </Animated.View>
                </FieldRow>
            </Tappable>
            {!!error && <Problem text={error} style={styles.problem} />}
            {expanded && (
                <View ref={controls} onLayout={() => scrollIntoView(controls.current)}>
                    <Divider />
                    <Appear style={styles.controls}>{children}</Appear>
                </View>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    problem: { paddingHorizontal: SPACE.roomy, paddingBottom: SPACE.tight },
    controls: { gap: SPACE.tight, paddingHorizontal: SPACE.base, paddingVertical: SPACE.tight },
});

export default memo(ExpandingRow);
