import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Button from '../components/Button';
import Hero from '../components/Hero';
import NumberedSteps from '../components/NumberedSteps';
import PriceCard from '../components/PriceCard';
import ScreenBody from '../components/ScreenBody';
import ScreenFrame from '../components/ScreenFrame';
import Words from '../components/Words';
import { ONBOARDING } from '../constants/strings';
import { useBlocker } from '../context/BlockerContext';
import { useAttempt } from '../hooks/useAttempt';
import { usePrice } from '../hooks/usePrice';
import { SPACE } from '../theme/tokens';

/** Below this screen height, the full-size mark pushes the button out of view. */
const MIN_FULL_SIZE_HEIGHT = 760;

const OnboardingScreen: React.FC = () => {
    const blocker = useBlocker();
    const attempt = useAttempt();
    const { price } = usePrice();
    const awaitingPrice = price === undefined;
    const isShortScreen = useSafeAreaFrame().height < MIN_FULL_SIZE_HEIGHT;

    const handleAllow = async () => {
        if (!awaitingPrice) {
            await blocker.requestPermission();
            await attempt(blocker.finishOnboarding);
        }
    };

    return (
        <ScreenFrame>
            {/* The button scrolls with the rest, so that on a small phone too the price comes before it. */}
            <ScreenBody style={styles.page}>
                <Hero title={ONBOARDING.title} text={ONBOARDING.pitch} compact={isShortScreen} />
                <NumberedSteps steps={ONBOARDING.steps} />
                <PriceCard price={price} />
                <View style={styles.choice}>
                    <Button
                        title={ONBOARDING.allow}
                        variant="accent"
                        large
                        dimmed={awaitingPrice}
                        onPress={handleAllow}
                    />
                    <Words size="small" tone="inkSoft" centered>
                        {ONBOARDING.why}
                    </Words>
                </View>
            </ScreenBody>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    page: { justifyContent: 'space-between', paddingHorizontal: SPACE.roomy },
    choice: { gap: SPACE.tight },
});

export default OnboardingScreen;
