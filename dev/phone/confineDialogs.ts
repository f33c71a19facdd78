const isPortal = (node: Node): node is HTMLDivElement =>
    node instanceof HTMLDivElement && node.parentNode === document.body && !node.id && !node.className;

/**
 * In a browser, React Native's Modal takes over the whole page. This moves each one into `host`, and keeps its hold on
 * the focus and on Escape from reaching anything outside.
 */
export const confineDialogs = (host: HTMLElement): (() => void) => {
    const observer = new MutationObserver(records => {
        const focused = document.activeElement;
        host.append(...records.flatMap(({ addedNodes }) => [...addedNodes]).filter(isPortal));
        // Moving an element takes the focus from it.
        if (focused instanceof HTMLElement && focused !== document.activeElement) {
            focused.focus({ preventScroll: true });
        }
    });
    observer.observe(document.body, { childList: true });

    // A Modal listens on the document, so each event is stopped one step short of it.
    const stopOutside = (event: Event) => {
        if (event.target instanceof Element && !event.target.contains(host) && !host.contains(event.target)) {
            event.stopPropagation();
        }
    };
    window.addEventListener('focus', stopOutside, true);
    document.body.addEventListener('keydown', stopOutside);

    return () => {
        observer.disconnect();
        window.removeEventListener('focus', stopOutside, true);
        document.body.removeEventListener('keydown', stopOutside);
    };
};
