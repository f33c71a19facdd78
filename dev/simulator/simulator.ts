import { createPhone } from '../../test/standIns/phone';
import { createSignal } from '../../test/standIns/signal';
import { createAppProcess } from './appProcess';
import { type SavedPreview, STILLHOUR } from './savedPreview';
import { createSheets } from './sheets';

export const SETTINGS = 'Settings';
export const BROWSER = 'Browser';

const TICK_MS = 250;

/** The simulated phone in someone's hand: what is on screen, and time passing. It changes `saved` in place. */
export const createSimulator = (saved: SavedPreview) => {
    const changes = createSignal();
    const sheets = createSheets(changes.emit);
    const phone = createPhone(saved.phone, { ...sheets.prompts, openSettings: () => switchTo(SETTINGS) });
    phone.onChange(changes.emit);
    let appProcess = createAppProcess(phone.ports, 0);

    const switchTo = (front: string | null): void => {
        saved.front = front;
        saved.hasGoneHome ||= front === null;
        if (front === STILLHOUR) {
            appProcess.resume();
            phone.bringAppForward();
        } else {
            appProcess.suspend();
        }
        changes.emit();
    };

    return {
        saved,
        phone,
        switchTo,
        subscribe: changes.on,
        shownSheet: sheets.shown,
        appProcess: () => appProcess,

        /** Changes the phone behind Stillhour's back. In front, it is then told to look, as if just reopened. */
        tamper(change: () => void): void {
            change();
            switchTo(saved.front);
        },

        /** For a setting that the phone does not announce by itself. */
        adjust<Part extends object>(part: Part, change: Partial<Part>): void {
            Object.assign(part, change);
            changes.emit();
        },

        async reinstall(): Promise<void> {
            appProcess.suspend();
            sheets.abandon();
            await phone.reinstall();
            appProcess = createAppProcess(phone.ports, appProcess.id + 1);
            saved.front = STILLHOUR;
            await changes.emit();
        },

        startTicking(): void {
            let last = Date.now();
            window.setInterval(() => {
                const elapsed = Date.now() - last;
                last += elapsed;
                // A stopped clock still delivers the callbacks that are due.
                phone.stayAwakeUntil(saved.phone.clock.now + (saved.ticking ? elapsed : 0));
            }, TICK_MS);
        },
    };
};

export type Simulator = ReturnType<typeof createSimulator>;
