import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import React from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../constants/strings';
import { useLook } from '../context/LookContext';
import { FIXED_SHAPE_FONT_SCALE, SPACE } from '../theme/tokens';
import Divider from './Divider';
import IconButton from './IconButton';
import Words from './Words';

interface ScreenFrameProps {
    /** Without one there is no header. */
    title?: string;
    actions?: React.ReactNode;
    onBack?(): void;
    children: React.ReactNode;
}

const ScreenFrame: React.FC<ScreenFrameProps> = ({ title, actions, onBack, children }) => {
    const { palette } = useLook();
    const { top } = useSafeAreaInsets();
    return (
        <KeyboardAvoidingView
            behavior="padding"
            // A flattened view does not receive VoiceOver's escape gesture from its children.
            collapsable={false}
            onAccessibilityEscape={onBack}
            style={[styles.screen, { backgroundColor: palette.canvas, paddingTop: top }]}>
            {!!title && (
                <>
                    <View style={styles.header}>
                        {onBack && <IconButton icon={ChevronLeft} label={COMMON.back} onPress={onBack} />}
                        <Words
                            role="heading"
                            size="title"
                            weight="heavy"
                            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
                            style={[styles.title, !onBack && styles.leading]}>
                            {title}
                        </Words>
                        {actions}
                    </View>
                    <Divider />
                </>
            )}
            {children}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: SPACE.vast,
        paddingHorizontal: SPACE.base - SPACE.tight,
    },
    title: { flex: 1 },
    leading: { paddingLeft: SPACE.tight },
});

export default ScreenFrame;
