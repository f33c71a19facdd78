import React, { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';

/** Side by side while they fit, and stacked when they don't. */
const ButtonRow: React.FC<React.PropsWithChildren> = ({ children }) => (
    <View style={styles.row}>
        {Children.map(children, button => button && <View style={styles.share}>{button}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
    share: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
