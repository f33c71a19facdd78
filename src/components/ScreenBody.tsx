import React from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../theme/tokens';
import Divider from './Divider';

interface ScreenBodyProps extends Pick<ViewProps, 'style' | 'children'> {
    /** Stays in view below whatever scrolls, and above the keyboard. */
    footer?: React.ReactNode;
}

const ScreenBody: React.FC<ScreenBodyProps> = ({ footer, style, children }) => {
    const clearOfHomeBar = { paddingBottom: useSafeAreaInsets().bottom + SPACE.tight };
    return (
        <>
            <ScrollView
                // When the footer has all the controls, a keyboard needs this tab stop to scroll.
                tabIndex={footer ? 0 : undefined}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, style, !footer && clearOfHomeBar]}>
                {children}
            </ScrollView>
            {footer && (
                <>
                    <Divider />
                    <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>
                </>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACE.base, paddingHorizontal: SPACE.tight, paddingVertical: SPACE.base },
    footer: { gap: SPACE.tight, paddingHorizontal: SPACE.base, paddingTop: SPACE.tight },
});

export default ScreenBody;
