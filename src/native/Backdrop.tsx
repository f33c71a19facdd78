import { BlurView } from '@react-native-community/blur';
import React from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../theme/palettes';
import type { BackdropProps } from '../types/ports';

const Backdrop: React.FC<BackdropProps> = ({ scheme }) => (
    <BlurView
        style={StyleSheet.absoluteFill}
        pointerEvents="none"
        blurType={scheme}
        reducedTransparencyFallbackColor={PALETTES[scheme].canvas}
    />
);

export default Backdrop;
