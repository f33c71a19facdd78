import CircleX from 'lucide-react-native/icons/circle-x';
import React, { memo, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { EDITOR } from '../constants/strings';
import { useLook } from '../context/LookContext';
import { FONT_SIZE, RADIUS, SPACE } from '../theme/tokens';
import Caption from './Caption';
import IconButton from './IconButton';
import Problem from './Problem';

interface NameFieldProps {
    name: string;
    error?: string;
    onChange(name: string): void;
}

const NameField: React.FC<NameFieldProps> = ({ name, error, onChange }) => {
    const { scheme, palette } = useLook();
    const input = useRef<React.ComponentRef<typeof TextInput>>(null);

    const handleErase = () => {
        onChange('');
        input.current?.focus();
    };

    return (
        <View style={styles.field}>
            <Caption text={EDITOR.name} />
            <View
                style={[
                    styles.box,
                    { backgroundColor: palette.surface, borderColor: error ? palette.danger : palette.outline },
                ]}>
                <TextInput
                    ref={input}
                    aria-label={EDITOR.name}
                    value={name}
                    onChangeText={onChange}
                    autoComplete="off"
                    enterKeyHint="done"
                    keyboardAppearance={scheme}
                    selectionColor={palette.accent}
                    style={[styles.input, { color: palette.ink }]}
                />
                {name !== '' && (
                    <IconButton icon={CircleX} label={EDITOR.clearName} tone="inkSoft" onPress={handleErase} />
                )}
            </View>
            {!!error && <Problem text={error} />}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: SPACE.hair },
    box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.field },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 48,
        paddingHorizontal: SPACE.base,
        borderRadius: RADIUS.field,
        fontSize: FONT_SIZE.large,
    },
});

export default memo(NameField);
