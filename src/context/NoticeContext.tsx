import React, { useState } from 'react';
import { createGuardedContext } from './guardedContext';

export interface Notice {
    text: string;
    kind: 'done' | 'warning' | 'locked';
}

const [NotifyContext, useNotify] = createGuardedContext<(notice: Notice | null) => void>('NoticeProvider');
const [LatestContext, useLatestNotice] = createGuardedContext<Notice | null>('NoticeProvider');

const NoticeProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [notice, setNotice] = useState<Notice | null>(null);
    return (
        <NotifyContext value={setNotice}>
            <LatestContext value={notice}>{children}</LatestContext>
        </NotifyContext>
    );
};

export { NoticeProvider, useLatestNotice, useNotify };
