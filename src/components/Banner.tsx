import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import ButtonRow from './ButtonRow';
import Card from './Card';
import Glyph from './Glyph';
import Passage from './Passage';
import Row from './Row';

interface BannerProps {
    title: string;
    text: string;
    icon?: LucideIcon;
    /** Its buttons. */
    children?: React.ReactNode;
}

const Banner: React.FC<BannerProps> = ({ title, text, icon = TriangleAlert, children }) => {
    useAnnouncement(title);
    return (
        <Card edge="caution">
            <Row role="status" style={styles.message}>
                <Glyph icon={icon} tone="caution" />
                <Passage title={title} text={text} />
            </Row>
            {children && <ButtonRow>{children}</ButtonRow>}
        </Card>
    );
};

const styles = StyleSheet.create({
    message: { alignItems: 'flex-start' },
});

export default Banner;
