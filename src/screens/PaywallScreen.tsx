import React, { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Hero from '../components/Hero';
import PriceCard from '../components/PriceCard';
import Problem from '../components/Problem';
import ProFeatureList from '../components/ProFeatureList';
import ScreenBody from '../components/ScreenBody';
import ScreenFrame from '../components/ScreenFrame';
import Words from '../components/Words';
import { COMMON, PAYWALL, PURCHASE_RESULTS } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useNotify } from '../context/NoticeContext';
import { usePrice } from '../hooks/usePrice';
import { SPACE } from '../theme/tokens';
import type { RouteProps } from '../types/navigation';
import type { PurchaseResult, RestoreResult } from '../types/ports';

const PaywallScreen: React.FC<RouteProps<'Paywall'>> = ({ navigation, route }) => {
    const { feature } = route.params;
    const blocker = useBlocker();
    const notify = useNotify();
    const pro = useSnapshot(snapshot => snapshot.pro);
    const { price, askAgain } = usePrice();
    const [problem, setProblem] = useState<string>();

    // Pro can also arrive unasked, when a purchase that was waiting is approved.
    useEffect(() => {
        if (pro) {
            notify({ text: PURCHASE_RESULTS.purchased, kind: 'done' });
            navigation.goBack();
        }
    }, [navigation, notify, pro]);

    const askStore = async (request: () => Promise<PurchaseResult | RestoreResult>) => {
        setProblem(undefined);
        const result = await request();
        if (result !== 'purchased' && result !== 'cancelled') {
            setProblem(PURCHASE_RESULTS[result]);
        }
    };

    const footer = (
        <>
            {!!problem && <Problem text={problem} tone="caution" style={styles.problem} />}
            {price === null ? (
                <Button title={COMMON.retry} large onPress={askAgain} />
            ) : (
                <Button
                    title={price ? PAYWALL.buyFor(price) : PAYWALL.buy}
                    variant="go"
                    large
                    dimmed={!price}
                    onPress={() => price && askStore(blocker.buy)}
                />
            )}
            <ButtonRow>
                <Button title={PAYWALL.restore} variant="link" onPress={() => askStore(blocker.restore)} />
                <Button title={COMMON.close} variant="link" onPress={navigation.goBack} />
            </ButtonRow>
        </>
    );

    return (
        <ScreenFrame onBack={navigation.goBack}>
            <ScreenBody footer={footer} style={styles.page}>
                <Hero title={PAYWALL.title} text={feature ? PAYWALL.reasons[feature] : PAYWALL.pitch} />
                <ProFeatureList wanted={feature} />
                <PriceCard price={price} />
                <Words size="small" tone="inkSoft" centered>
                    {PAYWALL.caps}
                </Words>
            </ScreenBody>
        </ScreenFrame>
    );
};

const styles = StyleSheet.create({
    page: { justifyContent: 'space-between', paddingHorizontal: SPACE.roomy },
    problem: { alignSelf: 'center', maxWidth: '100%' },
});

export default PaywallScreen;
