import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { PAYWALL } from '../constants/strings';
import { SPACE } from '../theme/tokens';
import type { ProFeature } from '../types/schedule';
import Glyph from './Glyph';
import Row from './Row';
import Words from './Words';

const FEATURES: [ProFeature, LucideIcon][] = [
    ['schedules', CalendarDays],
    ['apps', LayoutGrid],
    ['categories', Layers],
    ['sites', Globe],
    ['strict', Lock],
    ['breakRule', Coffee],
];

interface ProFeatureListProps {
    /** The one that brought the user here. */
    wanted?: ProFeature;
}

const ProFeatureList: React.FC<ProFeatureListProps> = ({ wanted }) => (
    <View role="list" style={styles.list}>
        {FEATURES.map(([feature, icon]) => (
            <Row key={feature} role="listitem" gap="base">
                <Glyph icon={icon} tone="positive" />
                <Words size="large" weight={feature === wanted ? 'heavy' : 'regular'}>
                    {PAYWALL.features[feature]}
                </Words>
            </Row>
        ))}
    </View>
);

const styles = StyleSheet.create({
    list: { alignSelf: 'center', maxWidth: '100%', gap: SPACE.hair * 2 },
});

export default ProFeatureList;
