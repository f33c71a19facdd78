import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Globe from 'lucide-react-native/icons/globe';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { PAYWALL } from '../constants/strings';
import type { ProFeature } from '../types/schedule';
import Card from './Card';
import Glyph from './Glyph';
import Passage from './Passage';
import Row from './Row';

const FEATURES: [ProFeature, LucideIcon][] = [
    ['schedules', CalendarDays],
    ['apps', LayoutGrid],
    ['categories', Layers],
    ['sites', Globe],
    ['strict', Lock],
    ['breakRule', Coffee],
];

const ProFeatureList: React.FC = () => (
    <Card role="list">
        {FEATURES.map(([feature, icon]) => (
            <Row key={feature} accessible role="listitem" gap="base">
                <Glyph icon={icon} tone="positive" size="large" />
                <Passage {...PAYWALL.features[feature]} />
            </Row>
        ))}
    </Card>
);

export default ProFeatureList;
