import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { COMMON } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { SPACE } from '../theme/tokens';
import Badge from './Badge';
import Glyph from './Glyph';
import Passage from './Passage';
import Row from './Row';

export interface FieldRowProps {
    icon: LucideIcon;
    title: string;
    summary?: string;
    proOnly?: boolean;
    /** Its control. */
    children?: React.ReactNode;
}

/** The face of a box in the editor. */
const FieldRow: React.FC<FieldRowProps> = ({ icon, title, summary, proOnly = false, children }) => {
    const needsPro = useSnapshot(({ pro }) => proOnly && !pro);
    return (
        <Row gap="base" style={styles.row}>
            <Glyph icon={icon} tone="accent" size="large" />
            <Passage title={title} text={summary} badge={needsPro && <Badge text={COMMON.pro} tone="accent" />} />
            {children}
        </Row>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACE.base, paddingVertical: SPACE.tight },
});

export default FieldRow;
