/* The closest match to the iPhone's font, for systems that lack it. Inlined, so that using the app causes no request. */
@font-face {
    font-family: 'Inter Variable';
    font-weight: 100 900;
    src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?inline');
    size-adjust: 95%;
}

:root {
    --screen-width: 390px;
    --screen-margin: max(24px, round(down, (100dvh - 844px) / 2, 1px));
    --screen-height: calc(100dvh - 2 * var(--screen-margin));
    --screen-radius: 48px;
    --safe-top: 47px;
    --safe-bottom: 34px;
    --glide: cubic-bezier(0.2, 0.8, 0.2, 1);

    --page: #1b1d20;
    --page-raised: #26292d;
    --page-control: #373b41;
    --page-edge: #7c828c;
    --page-ink: #fcfcfc;
    --page-ink-soft: #b4b8bf;
    --page-go: #58d68d;
    --page-warn: #ff9d93;
    --tint: #82bfff;
    color-scheme: dark;
}

@media (max-width: 500px), (max-height: 500px) {
    :root {
        --screen-margin: 0px;
        --screen-radius: 0px;
    }
}

@media (max-width: 500px) {
    :root {
        --screen-width: 100vw;
    }
}

/* The simulated system's colours. */
[data-scheme='dark'] {
    --ground: #000;
    --sheet: #1c1c1e;
    --cell: #2c2c2e;
    --fill: #78788052;
    --rule: #48484a;
    --label: #fff;
    --label-soft: #b8b8be;
    --label-off: #85858b;
    --tint: #82bfff;
    --on-tint: #101114;
    color-scheme: dark;
}

[data-scheme='light'] {
    --ground: #f2f2f7;
    --sheet: #f2f2f7;
    --cell: #fff;
    --fill: #78788024;
    --rule: #d4d4d8;
    --label: #000;
    --label-soft: #5c5c62;
    --label-off: #8a8a8e;
    --tint: #0a5dc2;
    --on-tint: #fff;
    color-scheme: light;
}

body {
    margin: 0;
    background: var(--page);
    color: var(--page-ink);
    -webkit-font-smoothing: antialiased;
    -webkit-tap-highlight-color: transparent;
}

#preview * {
    font-family: -apple-system, BlinkMacSystemFont, 'Inter Variable', sans-serif;
}

#preview {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(32px, 4.5vw, 72px);
    height: 100dvh;
    overflow: clip;
}

/* The safe-area library reads the window's insets from this probe, then takes off the gap around the app. */
div[style*='safe-area-inset-top'] {
    padding-top: calc(var(--screen-margin) + var(--safe-top)) !important;
    padding-bottom: calc(var(--screen-margin) + var(--safe-bottom)) !important;
}

/* `:where` weighs nothing, so the app's own styles always win. */
:where(*, ::before, ::after) {
    box-sizing: border-box;
}

:where(h1, h2, h3, p, ul, ol) {
    margin: 0;
    padding: 0;
    list-style: none;
}

:where(button, input, select) {
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

:where(button:enabled, select, label) {
    cursor: pointer;
}

:where(:focus-visible) {
    outline: 2px solid var(--tint);
    outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
    :root {
        --pace: 0s;
    }
}

@media (prefers-reduced-motion: no-preference) {
    :root {
        --pace: 0.26s;
    }
}
