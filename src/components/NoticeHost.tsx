import React, { useDeferredValue, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { NOTICES } from '../constants/strings';
import { useBlocker, useSnapshot } from '../context/BlockerContext';
import { useLook } from '../context/LookContext';
import { type Notice, useLatestNotice, useNotify } from '../context/NoticeContext';
import NoticeCard from './NoticeCard';

const UNTIL_DISMISSED = 0;
const REFUND_NOTICE: Notice = { text: NOTICES.refund, kind: 'warning' };

const getDurationMs = (text: string) => 2_500 + 55 * text.length;

/** Slides each notice in from the top, and speaks it. */
const NoticeHost: React.FC = () => {
    const blocker = useBlocker();
    const notify = useNotify();
    const hasRefundNotice = useSnapshot(snapshot => snapshot.refundNotice);
    // The refund notice has the lowest priority, and is shown again until the user dismisses it.
    const pendingNotice = useLatestNotice() ?? (hasRefundNotice ? REFUND_NOTICE : null);
    // The screen paints the result of a change before the notifier mounts.
    const notice = useDeferredValue(pendingNotice);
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
            duration: notice === REFUND_NOTICE ? UNTIL_DISMISSED : getDurationMs(notice.text),
            showAnimationDuration: motionMs,
            hideAnimationDuration: motionMs / 2,
            onHidden: () => replaced || dismiss(),
        });
        return () => {
            replaced = true;
        };
    }, [blocker, motionMs, notice, notify]);

    // An idle NotifierRoot keeps an off-screen button that VoiceOver can focus.
    return notice && <NotifierRoot />;
};

export default NoticeHost;
