import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { HOME } from '../constants/strings';
import { SPACE } from '../theme/tokens';
import Button from './Button';
import Hero from './Hero';
import ScreenBody from './ScreenBody';
import TroubleBanners from './TroubleBanners';

interface EmptyStateProps {
    onCreate(): void;
}

const EmptyState: React.FC<EmptyStateProps> = ({ onCreate }) => (
    <ScreenBody>
        <TroubleBanners />
        <View style={styles.invitation}>
            <Hero title={HOME.emptyTitle} text={HOME.emptyText} />
            <Button title={HOME.create} variant="go" icon={Plus} large onPress={onCreate} />
        </View>
    </ScreenBody>
);

const styles = StyleSheet.create({
    invitation: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.wide,
        paddingBottom: SPACE.wide,
    },
});

export default EmptyState;
