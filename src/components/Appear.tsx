import React from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useLook } from '../context/LookContext';

const ENTRANCES = {
    rise: css.keyframes({ from: { opacity: 0, transform: [{ translateY: 8 }] } }),
    fade: css.keyframes({ from: { opacity: 0 } }),
};

interface AppearProps extends Pick<ViewProps, 'style' | 'children'> {
    by?: keyof typeof ENTRANCES;
}

const Appear: React.FC<AppearProps> = ({ by = 'rise', style, children }) => {
    const { motionMs } = useLook();
    const entrance = { animationName: ENTRANCES[by], animationDuration: motionMs };
    return <Animated.View style={[style, motionMs > 0 && entrance]}>{children}</Animated.View>;
};

export default Appear;
