import React, { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { BREAK_RULE_RANGES, FREE_BREAK_RULE } from '../constants/limits';
import { EDITOR, INVALID } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import type { DraftForm } from '../hooks/useDraft';
import { FIXED_SHAPE_FONT_SCALE, FONT_SIZE, FONT_WEIGHT, TARGET } from '../theme/tokens';
import type { BreakRule } from '../types/schedule';
import { typedNumber } from '../utils/text';
import Problem from './Problem';
import Row from './Row';
import Stepper from './Stepper';
import Words from './Words';

const STEPS: Record<keyof BreakRule, number> = { breaksPerDay: 1, breakMinutes: 1, breakGapMinutes: 5 };

interface BreakFieldProps {
    form: DraftForm;
    field: keyof BreakRule;
}

const BreakField: React.FC<BreakFieldProps> = ({ form: { draft, propose }, field }) => {
    const { scheme, palette } = useLook();
    const pro = useSnapshot(snapshot => snapshot.pro);
    // Kept apart from the number, so that text which is not one yet stays as it was typed.
    const [typed, setTyped] = useState<string>();
    const [limitMet, setLimitMet] = useState(false);
    const label = EDITOR.breakFields[field];
    // After a refund every other value needs Pro, so one step has to reach the free value.
    const distanceToFree = Math.abs((draft[field] || 0) - FREE_BREAK_RULE[field]);
    const step = !pro && distanceToFree > 0 ? distanceToFree : STEPS[field];

    const handleChange = (value: number, text?: string) => {
        setTyped(text);
        setLimitMet(false);
        propose({ [field]: value });
    };

    return (
        <>
            <Row spread>
                <Words style={styles.label}>{label}</Words>
                <Stepper
                    label={label}
                    value={draft[field]}
                    range={BREAK_RULE_RANGES[field]}
                    step={step}
                    onChange={handleChange}
                    onLimit={() => setLimitMet(true)}>
                    <TextInput
                        aria-label={label}
                        value={typed ?? (Number.isNaN(draft[field]) ? '' : String(draft[field]))}
                        onChangeText={text => handleChange(typedNumber(text), text)}
                        readOnly={!pro}
                        inputMode="numeric"
                        enterKeyHint="done"
                        keyboardAppearance={scheme}
                        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
                        selectTextOnFocus
                        style={[styles.number, { color: palette.ink }]}
                    />
                </Stepper>
            </Row>
            {limitMet && <Problem text={INVALID[field]} tone="caution" />}
        </>
    );
};

const styles = StyleSheet.create({
    label: { flexGrow: 1, flexBasis: 120 },
    number: {
        width: TARGET,
        minHeight: TARGET,
        textAlign: 'center',
        fontSize: FONT_SIZE.large,
        fontWeight: FONT_WEIGHT.semibold,
    },
});

export default BreakField;
