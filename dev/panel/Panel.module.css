.panel {
    --control-height: 30px;
    display: flex;
    flex: none;
    flex-direction: column;
    width: 320px;
    max-height: calc(100dvh - 26px);
    border: 1px solid var(--page-control);
    border-radius: 16px;
    background: var(--page-raised);
    font-size: 13px;
    color-scheme: dark;
}

.heading {
    position: relative;
    padding: 14px 16px 12px;
}

.heading h2 {
    margin-bottom: 3px;
    font-size: 17px;
    font-weight: 800;
}

.heading p,
.report {
    color: var(--page-ink-soft);
}

.groups {
    flex: 1;
    border-block: 1px solid var(--page-control);
    overflow-y: auto;
    scrollbar-width: thin;
}

/* Two lines' room, so that the controls hold still as it changes. */
.report {
    flex: none;
    min-height: 56px;
    padding: 10px 16px;
    line-height: 18px;
}

.drawer {
    composes: panel;
    --control-height: 44px;
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    width: min(100vw, 420px);
    max-height: 66dvh;
    margin: auto;
    border-radius: 16px 16px 0 0;
    animation: rise var(--pace) var(--glide);
}

@media (pointer: coarse) {
    .panel {
        --control-height: 44px;
    }
}

.backdrop {
    position: fixed;
    inset: 0;
    z-index: 2;
    background: #0004;
}

.handle,
.close {
    display: flex;
    align-items: center;
    justify-content: center;
    border-radius: 22px;
}

.handle {
    gap: 6px;
    height: 44px;
    margin: -8px 0 -4px;
    padding-top: 4px;
    font-size: 13px;
    outline-offset: -4px;
    pointer-events: auto;
}

.close {
    position: absolute;
    inset: 0 2px auto auto;
    width: 44px;
    height: 44px;
    outline-offset: -6px;
}

@keyframes rise {
    from {
        translate: 0 100%;
    }
}
