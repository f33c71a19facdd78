import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Covers its parent briefly after mounting, so that the second tap of a double tap presses nothing in it. */
const DoubleTapGuard: React.FC = () => {
    const [isActive, setIsActive] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timer);
    }, []);

    return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
};

export default DoubleTapGuard;
