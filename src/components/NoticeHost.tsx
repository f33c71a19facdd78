import React, { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useBlocker } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { useNotify } from '../context/NoticeContext';
import { REFUND_NOTICE, useShownNotice } from '../hooks/useShownNotice';
import NoticeCard from './NoticeCard';

const UNTIL_DISMISSED = 0;

const readingTimeMs = (text: string) => 2_500 + 55 * text.length;

/** Slides each notice in from the top, and speaks it. */
const NoticeHost: React.FC = () => {
    const blocker = useBlocker();
    const notify = useNotify();
    const notice = useShownNotice();
    const { motionMs } = useLook();

    useEffect(() => {
        if (!notice) {
            return;
        }
        let replaced = false;
        const dismiss = notice === REFUND_NOTICE ? blocker.dismissRefundNotice : () => notify(null);
        AccessibilityInfo.announceForAccessibility(notice.text);
        Notifier.showNotification({
            Component: NoticeCard,
            componentProps: { notice },
            duration: notice === REFUND_NOTICE ? UNTIL_DISMISSED : readingTimeMs(notice.text),
            showAnimationDuration: motionMs,
            hideAnimationDuration: motionMs / 2,
            onHidden: () => replaced || dismiss(),
        });
        return () => {
            replaced = true;
        };
    }, [blocker, motionMs, notice, notify]);

    return <NotifierRoot />;
};

export default NoticeHost;
