.handset {
    flex: none;
    border-radius: var(--screen-radius);
    box-shadow:
        0 0 0 9px #060607,
        0 0 0 11px #565a60,
        0 30px 80px 10px #0008;
}

.screen {
    --bar-ink: var(--label);
    --on-bar-ink: var(--ground);
    position: relative;
    width: var(--screen-width);
    height: var(--screen-height);
    border-radius: inherit;
    background: var(--ground);
    color: var(--label);
    outline: none;
    overflow: clip;
}

.screen * {
    scrollbar-width: none;
}

/* The wallpaper and a shield are dark in both themes. */
.screen:has(> .otherApp [data-dark]) {
    --bar-ink: #fff;
    --on-bar-ink: #000;
}

.window,
.suspended,
.app {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    /* Makes `position: fixed` mean the phone's screen, for dialogs and notices. */
    contain: strict;
}

/* React Native's flex items do not shrink by default. */
.app svg {
    flex-shrink: 0;
}

.window {
    animation: arrive var(--pace) var(--glide);
}

.otherApp {
    composes: window;
    container-type: size;
}

.suspended {
    visibility: hidden;
    opacity: 0;
}

/* No scaling: the app measures itself as it arrives. */
@keyframes arrive {
    from {
        clip-path: inset(6% round 48px);
    }
    to {
        clip-path: inset(0 round var(--screen-radius));
    }
}
