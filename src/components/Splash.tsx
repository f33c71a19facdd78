import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MARK } from '../assets/mark';
import { COMMON } from '../constants/strings';
import { DARK_PALETTE } from '../theme/dark';
import Mark from './Mark';

/** The launch screen over again, so that nothing moves until the chosen appearance is known. */
const Splash: React.FC = () => (
    <View accessible role="progressbar" aria-label={COMMON.loading} style={styles.splash}>
        <Mark size={MARK.size} color={DARK_PALETTE.positive} />
    </View>
);

const styles = StyleSheet.create({
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_PALETTE.canvas },
});

export default Splash;
