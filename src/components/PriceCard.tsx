import React from 'react';
import { View } from 'react-native';
import { COMMON, PRICING, PURCHASE_RESULTS } from '../constants/strings';
import Card from './Card';
import Divider from './Divider';
import Row from './Row';
import Words from './Words';

interface PriceCardProps {
    /** Undefined while the store is being asked, and null when it can't be reached. */
    price: string | null | undefined;
}

const PriceCard: React.FC<PriceCardProps> = ({ price }) => {
    const tier = (name: string, cost: React.ReactNode, terms: string) => (
        <View accessible>
            <Row spread>
                <Words size="large" weight="semibold">
                    {name}
                </Words>
                {cost}
            </Row>
            <Words size="small" tone="inkSoft">
                {terms}
            </Words>
        </View>
    );
    const proCost = price ? (
        <Words size="large" weight="heavy" tone="accent">
            {price}
        </Words>
    ) : (
        <Words tone={price === null ? 'caution' : 'inkSoft'}>
            {price === null ? PURCHASE_RESULTS.unavailable : PRICING.checking}
        </Words>
    );
    return (
        <Card>
            {tier(PRICING.free, <Words tone="inkSoft">{PRICING.freePrice}</Words>, PRICING.freeTerms)}
            <Divider />
            {tier(COMMON.pro, proCost, PRICING.proTerms)}
        </Card>
    );
};

export default PriceCard;
