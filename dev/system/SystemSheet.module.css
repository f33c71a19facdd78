.veil {
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
}

.veil:not(:has(.popover)) {
    background: #0006;
    animation: dim var(--pace);
}

.veil > * {
    outline: none;
    overflow: clip;
}

.alert,
.popover {
    border-radius: 14px;
    background: var(--cell);
    box-shadow:
        0 0 0 0.5px var(--rule),
        0 12px 48px #0005;
    animation: settle var(--pace) var(--glide);
}

.alert {
    width: 272px;
}

.popover {
    position: absolute;
}

.page,
.card {
    position: absolute;
    inset: auto 0 0;
    display: flex;
    flex-direction: column;
    border-radius: 16px 16px 0 0;
    background: var(--sheet);
    animation: rise var(--pace) var(--glide);
}

.page {
    top: calc(var(--safe-top) + 10px);
}

@keyframes dim {
    from {
        background: transparent;
    }
}

@keyframes settle {
    from {
        scale: 0.92;
    }
}

@keyframes rise {
    from {
        translate: 0 100%;
    }
}
