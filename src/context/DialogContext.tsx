import React, { useMemo, useState } from 'react';
import { createGuardedContext } from './guardedContext';

interface OpenDialog {
    title: string;
    /** The name of the thing that the dialog is about. */
    subject?: string;
    content: React.ReactNode;
    /** The user left without choosing. */
    onDismiss?(): void;
}

interface DialogControls {
    /** Takes the place of any open dialog, since iOS can't present one while another is leaving. */
    open(dialog: OpenDialog): void;
    close(): void;
}

const [ControlsContext, useDialog] = createGuardedContext<DialogControls>('DialogProvider');
const [OpenContext, useOpenDialog] = createGuardedContext<OpenDialog | null>('DialogProvider');

const DialogProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [dialog, setDialog] = useState<OpenDialog | null>(null);
    const controls = useMemo(() => ({ open: setDialog, close: () => setDialog(null) }), []);
    return (
        <ControlsContext value={controls}>
            <OpenContext value={dialog}>{children}</OpenContext>
        </ControlsContext>
    );
};

export { DialogProvider, useDialog, useOpenDialog };
