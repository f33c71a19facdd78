import React, { useContext, useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { SheetHostContext } from './SheetHostContext';
import styles from './SystemSheet.module.css';

const keepTabInside = (event: React.KeyboardEvent) => {
    const stops = [...event.currentTarget.querySelectorAll<HTMLElement>('button, input, [tabindex="0"]')];
    if (event.shiftKey) {
        stops.reverse();
    }
    if (event.target === stops.at(-1) || event.target === event.currentTarget) {
        event.preventDefault();
        stops[0].focus();
    }
};

interface SystemSheetProps {
    label: string;
    shape: 'alert' | 'page' | 'card' | 'popover';
    position?: React.CSSProperties;
    children: React.ReactNode;
    onDismiss(): void;
}

/** Anything that the system lays over the app. It holds the focus, and gives it back on closing. */
const SystemSheet: React.FC<SystemSheetProps> = ({ label, shape, position, children, onDismiss }) => {
    const host = useContext(SheetHostContext);
    const sheet = useRef<HTMLDivElement>(null);

    useEffect(() => {
        const opener = document.activeElement as HTMLElement | null;
        const app = host?.firstElementChild;
        app?.toggleAttribute('inert', true);
        sheet.current?.focus({ preventScroll: true });
        return () => {
            app?.toggleAttribute('inert', false);
            opener?.focus({ preventScroll: true });
        };
    }, [host]);

    // React passes events up through a portal, where the app's own controls would answer them.
    const handleKeyDown = (event: React.KeyboardEvent) => {
        event.stopPropagation();
        if (event.key === 'Escape' || (event.key === 'Enter' && shape === 'popover')) {
            event.preventDefault();
            onDismiss();
        } else if (event.key === 'Tab') {
            keepTabInside(event);
        }
    };

    const handleClick = (event: React.MouseEvent) => {
        event.stopPropagation();
        if (event.target === event.currentTarget && shape === 'popover') {
            onDismiss();
        }
    };

    return (
        host &&
        createPortal(
            <div className={styles.veil} onClick={handleClick}>
                <div
                    ref={sheet}
                    className={styles[shape]}
                    style={position}
                    role={shape === 'alert' ? 'alertdialog' : 'dialog'}
                    aria-label={label}
                    aria-modal
                    tabIndex={-1}
                    onKeyDown={handleKeyDown}>
                    {children}
                </div>
            </div>,
            host,
        )
    );
};

export default SystemSheet;
