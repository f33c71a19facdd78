import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK } from '../assets/mark';

interface MarkProps {
    size: number;
    color: string;
    /** Drawn inside the ring, in place of the sun and the water. */
    children?: React.ReactNode;
}

const Mark: React.FC<MarkProps> = ({ size, color, children }) => (
    <View aria-hidden style={{ width: size, height: size }}>
        <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
            {(children ? [MARK.ring] : [MARK.ring, MARK.water]).map(({ path, width }) => (
                <Path key={path} d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />
            ))}
            {!children && <Path d={MARK.sun} fill={color} />}
        </Svg>
        {children && <View style={styles.center}>{children}</View>}
    </View>
);

const styles = StyleSheet.create({
    center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});

export default Mark;
