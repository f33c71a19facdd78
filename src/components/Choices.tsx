import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../context/LookContext';
import { RADIUS, SPACE } from '../theme/tokens';
import Tappable from './Tappable';
import Words from './Words';

interface ChoicesProps<Value> {
    label: string;
    options: readonly Value[];
    chosen: Value;
    titleOf(option: Value): string;
    onChoose(option: NoInfer<Value>): void;
}

/** A few pills, of which at most one is chosen. */
const Choices = <Value extends string | number>({ label, options, chosen, titleOf, onChoose }: ChoicesProps<Value>) => {
    const { palette } = useLook();
    const filled = { backgroundColor: palette.accent, borderColor: palette.accent };
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => (
                <Tappable
                    key={option}
                    role="radio"
                    aria-label={titleOf(option)}
                    aria-checked={option === chosen}
                    onPress={() => onChoose(option)}
                    style={[styles.option, option === chosen ? filled : { borderColor: palette.outline }]}>
                    <Words weight="semibold" tone={option === chosen ? 'onFill' : 'ink'} centered>
                        {titleOf(option)}
                    </Words>
                </Tappable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.hair * 2 },
    option: {
        flexGrow: 1,
        minWidth: '28%',
        paddingHorizontal: SPACE.tight,
        borderWidth: 1,
        borderRadius: RADIUS.button,
    },
});

export default Choices;
