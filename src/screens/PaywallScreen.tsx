import React, { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Hero from '../components/Hero';
import Problem from '../components/Problem';
import ProFeatureList from '../components/ProFeatureList';
import ScreenBody from '../components/ScreenBody';
import ScreenFrame from '../components/ScreenFrame';
import Words from '../components/Words';
import { COMMON, PAYWALL, PRICING, PURCHASE_RESULTS } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { usePrice } from '../hooks/usePrice';
import { FIXED_SHAPE_FONT_SCALE, SPACE } from '../theme/tokens';
import type { RouteProps } from '../types/navigation';
import type { PurchaseResult, RestoreResult } from '../types/ports';

const PaywallScreen: React.FC<RouteProps<'Paywall'>> = ({ navigation, route }) => {
    const { feature } = route.params;
    const blocker = useBlocker();
    const notify = useNotify();
    const pro = useSnapshot(snapshot => snapshot.pro);
    const { price, loadPrice } = usePrice();
    const [requestError, setRequestError] = useState<string>();
    const error = requestError ?? (price === null ? PURCHASE_RESULTS.unavailable : undefined);

    // Pro can also arrive unasked, when a purchase that was waiting is approved.
    useEffect(() => {
        if (pro) {
            notify({ text: PURCHASE_RESULTS.purchased, kind: 'done' });
            navigation.goBack();
        }
    }, [navigation, notify, pro]);

    const runStoreRequest = async (request: () => Promise<PurchaseResult | RestoreResult>) => {
        setRequestError(undefined);
        const result = await request();
        if (result !== 'purchased' && result !== 'cancelled') {
            setRequestError(PURCHASE_RESULTS[result]);
        }
    };

    const handleRetry = () => {
        setRequestError(undefined);
        return loadPrice();
    };

    const footer = (
        <>
            {!!error && <Problem text={error} tone="caution" style={styles.error} />}
            <Words size="small" weight="semibold" centered maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
                {PRICING.proTerms}
            </Words>
            {price === null ? (
                <Button title={COMMON.retry} large onPress={handleRetry} />
            ) : (
                <Button
                    title={price ? PAYWALL.buyFor(price) : PRICING.checking}
                    variant="go"
                    large
                    dimmed={!price}
                    onPress={() => price && runStoreRequest(blocker.buy)}
                />
            )}
            <ButtonRow>
                <Button title={PAYWALL.restore} variant="link" onPress={() => runStoreRequest(blocker.restore)} />
                <Button title={COMMON.close} variant="link" onPress={navigation.goBack} />
            </ButtonRow>
        </>
    );

    return (
        <ScreenFrame onBack={navigation.goBack}>
            <ScreenBody footer={footer} style={styles.page}>
                <Hero title={PAYWALL.title} text={feature ? PAYWALL.reasons[feature] : PAYWALL.pitch} compact />
                <ProFeatureList />
                <Words size="small" tone="inkSoft" centered>
                    {PAYWALL.caps}
                </Words>
            </ScreenBody>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    page: { justifyContent: 'space-between', paddingHorizontal: SPACE.roomy },
    error: { alignSelf: 'center', maxWidth: '100%' },
});

export default PaywallScreen;
