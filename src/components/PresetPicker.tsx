import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Moon from 'lucide-react-native/icons/moon';
import Sunset from 'lucide-react-native/icons/sunset';
import React, { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EDITOR, PRESET_NAMES } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { RADIUS, SPACE } from '../theme/tokens';
import type { Preset, PresetFields } from '../types/schedule';
import Caption from './Caption';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

const PRESETS: [Preset, LucideIcon][] = [
    ['work', Briefcase],
    ['study', BookOpen],
    ['evening', Sunset],
    ['sleep', Moon],
];

interface PresetPickerProps {
    onPick(fields: PresetFields): void;
}

const PresetPicker: React.FC<PresetPickerProps> = ({ onPick }) => {
    const { palette } = useLook();
    const blocker = useBlocker();
    return (
        <View role="group" aria-label={EDITOR.presets} style={styles.picker}>
            <Caption text={EDITOR.presets} />
            <View style={styles.tiles}>
                {PRESETS.map(([preset, icon]) => (
                    <Tappable
                        key={preset}
                        aria-label={PRESET_NAMES[preset]}
                        onPress={() => onPick(blocker.presetFields(preset))}
                        style={[styles.tile, { borderColor: palette.outline }]}>
                        <Glyph icon={icon} tone="accent" />
                        <Words size="small" weight="semibold" centered style={styles.label}>
                            {PRESET_NAMES[preset]}
                        </Words>
                    </Tappable>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    picker: { gap: SPACE.hair },
    // Gives all tiles the same width at the default text size.
    label: { minWidth: 52 },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        padding: SPACE.hair * 1.5,
        borderWidth: 1,
        borderRadius: RADIUS.card,
    },
});

export default memo(PresetPicker);
