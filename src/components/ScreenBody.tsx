import React, { useCallback, useRef } from 'react';
import { type HostInstance, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../context/LookContext';
import { ScrollProvider } from '../context/ScrollContext';
import { SPACE } from '../theme/tokens';
import Divider from './Divider';

interface ScreenBodyProps extends Pick<ViewProps, 'style' | 'children'> {
    /** Stays in view below whatever scrolls, and above the keyboard. */
    footer?: React.ReactNode;
}

const ScreenBody: React.FC<ScreenBodyProps> = ({ footer, style, children }) => {
    const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + SPACE.tight };
    const { motionMs } = useLook();
    const scrollView = useRef<React.ComponentRef<typeof ScrollView>>(null);

    const scrollIntoView = useCallback(
        (view: HostInstance | null) => {
            const viewport = scrollView.current?.getNativeScrollRef();
            if (!view || !viewport) {
                return;
            }
            const hiddenHeight = view.getBoundingClientRect().bottom - viewport.getBoundingClientRect().bottom;
            if (hiddenHeight > 0) {
                scrollView.current?.scrollTo({
                    y: viewport.scrollTop + hiddenHeight + SPACE.tight,
                    animated: motionMs > 0,
                });
            }
        },
        [motionMs],
    );

    return (
        <>
            <ScrollView
                ref={scrollView}
                // When the footer has all the controls, a keyboard needs this tab stop to scroll.
                tabIndex={footer ? 0 : undefined}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, style, !footer && bottomInset]}>
                <ScrollProvider value={scrollIntoView}>{children}</ScrollProvider>
            </ScrollView>
            {footer && (
                <>
                    <Divider />
                    <View style={[styles.footer, bottomInset]}>{footer}</View>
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
