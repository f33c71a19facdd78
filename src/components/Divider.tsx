import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';

const Divider: React.FC = () => <View style={[styles.line, { backgroundColor: useLook().palette.hairline }]} />;

const styles = StyleSheet.create({
    line: { height: 1 },
});

export default memo(Divider);
