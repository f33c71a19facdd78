import React, { useMemo, useRef, useState } from 'react';
import { createGuardedContext } from './guardedContext';

interface OpenDialog {
    title: string;
    /** The name of the thing that the dialog is about. */
    subject?: string;
    content: React.ReactNode;
    /** Called when the dialog is closed or replaced. */
    onClose?(): void;
}

interface DialogControls {
    /** Replaces any open dialog, since iOS cannot present a modal while another is being dismissed. */
    open(dialog: OpenDialog): void;
    /** Does nothing while the open dialog has a pending task, which closing would not cancel. */
    close(): void;
    /** Awaits `task`, then closes the dialog that is open now, unless another has replaced it. */
    closeAfterTask<Result>(task: Promise<Result>): Promise<Result>;
}

const [ControlsContext, useDialog] = createGuardedContext<DialogControls>('DialogProvider');
const [OpenContext, useOpenDialog] = createGuardedContext<OpenDialog | null>('DialogProvider');

const DialogProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [dialog, setDialog] = useState<OpenDialog | null>(null);
    const currentDialog = useRef(dialog);
    const pendingDialog = useRef(dialog);
    const controls = useMemo((): DialogControls => {
        const replaceDialog = (nextDialog: OpenDialog | null) => {
            currentDialog.current?.onClose?.();
            currentDialog.current = nextDialog;
            setDialog(nextDialog);
        };
        return {
            open: replaceDialog,
            close() {
                if (currentDialog.current !== pendingDialog.current) {
                    replaceDialog(null);
                }
            },
            closeAfterTask(task) {
                const sourceDialog = currentDialog.current;
                pendingDialog.current = sourceDialog;
                return task.finally(() => {
                    if (currentDialog.current === sourceDialog) {
                        replaceDialog(null);
                    }
                });
            },
        };
    }, []);
    return (
        <ControlsContext value={controls}>
            <OpenContext value={dialog}>{children}</OpenContext>
        </ControlsContext>
    );
};

export { DialogProvider, useDialog, useOpenDialog };
