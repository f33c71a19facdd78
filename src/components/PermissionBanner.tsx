import React from 'react';
import { PERMISSION } from '../constants/strings';
import { usePermitted } from '../hooks/usePermitted';
import Banner from './Banner';
import PermissionButtons from './PermissionButtons';

interface PermissionBannerProps {
    text?: string;
}

const PermissionBanner: React.FC<PermissionBannerProps> = ({ text = PERMISSION.text }) =>
    !usePermitted() && (
        <Banner title={PERMISSION.title} text={text}>
            <PermissionButtons />
        </Banner>
    );

export default PermissionBanner;
