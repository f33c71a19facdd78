import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../constants/strings';
import { useLook } from '../context/LookContext';
import { RADIUS } from '../theme/tokens';
import IconButton from './IconButton';

interface StepperProps {
    label: string;
    value: number;
    range: { min: number; max: number };
    step?: number;
    onChange(value: number): void;
    /** A step was asked for past either end of the range. */
    onLimit(): void;
    /** The value as it is shown. */
    children: React.ReactNode;
}

const Stepper: React.FC<StepperProps> = ({
    label,
    value,
    range: { min, max },
    step = 1,
    onChange,
    onLimit,
    children,
}) => {
    const { palette } = useLook();

    const handleStep = (by: number) => {
        const stepped = Math.max(min, Math.min(max, (value || 0) + by));
        if (stepped === value) {
            onLimit();
        } else {
            onChange(stepped);
        }
    };

    return (
        <View style={[styles.stepper, { borderColor: palette.outline }]}>
            <IconButton
                icon={Minus}
                label={COMMON.decrease(label)}
                tone="accent"
                dimmed={value === min}
                onPress={() => handleStep(-step)}
            />
            {children}
            <IconButton
                icon={Plus}
                label={COMMON.increase(label)}
                tone="accent"
                dimmed={value === max}
                onPress={() => handleStep(step)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.field },
});

export default Stepper;
