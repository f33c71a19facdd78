import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/tokens';

interface RowProps extends ViewProps {
    gap?: keyof typeof SPACE;
    /** Pushes the children apart, and lets them wrap when large text leaves no room. */
    spread?: boolean;
}

const Row: React.FC<RowProps> = ({ gap = 'tight', spread = false, style, ...rest }) => (
    <View {...rest} style={[styles.row, spread && styles.spread, { columnGap: SPACE[gap] }, style]} />
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    spread: { flexWrap: 'wrap', justifyContent: 'space-between', alignContent: 'center', rowGap: SPACE.hair },
});

export default Row;
