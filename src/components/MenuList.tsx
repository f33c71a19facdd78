import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import Divider from './Divider';

/** Rows that end a dialog and reach its edges. */
const MenuList: React.FC<React.PropsWithChildren> = ({ children }) => (
    <View style={styles.edgeToEdge}>
        <Divider />
        <View style={styles.withoutLastDivider}>{children}</View>
    </View>
);

const styles = StyleSheet.create({
    edgeToEdge: { margin: -SPACE.base, marginTop: 0, overflow: 'hidden' },
    withoutLastDivider: { marginBottom: -1 },
});

export default MenuList;
