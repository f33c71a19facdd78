import Clock from 'lucide-react-native/icons/clock';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { CARD } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import type { ScheduleView } from '../types/snapshot';
import { dayTimeText } from '../utils/timeText';
import Glyph from './Glyph';
import Row from './Row';
import Words from './Words';

const STATES = {
    shielding: { icon: ShieldCheck, tone: 'positive' },
    next: { icon: Clock, tone: 'ink' },
    notRegistered: { icon: ShieldOff, tone: 'caution' },
    mismatch: { icon: TriangleAlert, tone: 'danger' },
    off: { icon: Power, tone: 'inkSoft' },
} as const;

interface CardStatusProps {
    card: ScheduleView;
}

const CardStatus: React.FC<CardStatusProps> = ({ card: { state, nextAt } }) => {
    const text = useSnapshot(({ today, uses24Hours }) => {
        if (state !== 'next') {
            return CARD.states[state];
        }
        return nextAt === null ? CARD.nothingToShield : CARD.next(dayTimeText(nextAt, today, uses24Hours));
    });
    const { icon, tone } = STATES[state];
    return (
        <Row>
            <Glyph icon={icon} tone={tone} size="small" />
            <Words weight="semibold" tone={tone}>
                {text}
            </Words>
        </Row>
    );
};

export default CardStatus;
