.toolbar {
    display: grid;
    grid-template-columns: 44px 1fr 44px;
    gap: 4px;
    padding: 8px 8px var(--safe-bottom);
    background: color-mix(in srgb, var(--on-bar-ink) 90%, var(--bar-ink));
    color: var(--bar-ink);
}

.toolbar > * {
    display: grid;
    place-items: center;
    height: 44px;
    border-radius: 12px;
}

.toolbar p {
    background: var(--on-bar-ink);
    font-size: 15px;
}
