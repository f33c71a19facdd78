import React from 'react';
import { COMMON, TROUBLES } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import Banner from './Banner';
import Button from './Button';
import PermissionBanner from './PermissionBanner';
import RepairButton from './RepairButton';

/** Whatever is wrong that belongs to no one card. */
const TroubleBanners: React.FC = () => {
    const blocker = useBlocker();
    const troubles = useSnapshot(snapshot => snapshot.troubles);
    return (
        <>
            <PermissionBanner />
            {troubles.systemSilent && (
                <Banner title={TROUBLES.silentTitle} text={TROUBLES.silentText}>
                    <Button title={COMMON.retry} variant="accent" onPress={blocker.refresh} />
                </Banner>
            )}
            {troubles.strayShield && (
                <Banner title={TROUBLES.strayTitle} text={TROUBLES.strayText}>
                    <RepairButton subject={TROUBLES.straySubject} />
                </Banner>
            )}
            {troubles.damagedSchedules > 0 && (
                <Banner title={TROUBLES.damagedTitle(troubles.damagedSchedules)} text={TROUBLES.damagedText} />
            )}
            {troubles.ledgerUnreadable && <Banner title={TROUBLES.ledgerTitle} text={TROUBLES.ledgerText} />}
            {troubles.preferencesUnreadable && (
                <Banner title={TROUBLES.preferencesTitle} text={TROUBLES.preferencesText} />
            )}
        </>
    );
};

export default TroubleBanners;
