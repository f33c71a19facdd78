import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { FIXED_SHAPE_FONT_SCALE, RADIUS, SPACE } from '../theme/tokens';
import Passage from './Passage';
import Row from './Row';
import Words from './Words';

interface NumberedStepsProps {
    steps: { title: string; text: string }[];
}

const NumberedSteps: React.FC<NumberedStepsProps> = ({ steps }) => {
    const { palette } = useLook();
    return (
        <View role="list" style={styles.steps}>
            {steps.map((step, index) => (
                <Row key={step.title} accessible role="listitem" gap="base">
                    <View style={[styles.number, { borderColor: palette.positive }]}>
                        <Words weight="heavy" tone="positive" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                            {index + 1}
                        </Words>
                    </View>
                    <Passage {...step} />
                </Row>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    steps: { gap: SPACE.base },
    number: {
        minWidth: 34,
        minHeight: 34,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
});

export default NumberedSteps;
