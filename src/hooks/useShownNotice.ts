import { NOTICES } from '../constants/strings';
import { useSnapshot } from '../context/BlockerContext';
import { type Notice, useLatestNotice } from '../context/NoticeContext';

export const REFUND_NOTICE: Notice = { text: NOTICES.refund, kind: 'warning' };

/** The refund notice gives way to others, and comes back until the user has dismissed it. */
export const useShownNotice = (): Notice | null => {
    const refunded = useSnapshot(snapshot => snapshot.refundNotice);
    return useLatestNotice() ?? (refunded ? REFUND_NOTICE : null);
};
