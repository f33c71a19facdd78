.bar {
    position: absolute;
    inset: 0 0 auto;
    z-index: 1;
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    place-items: center;
    height: var(--safe-top);
    padding: 6px 8px 0;
    color: var(--bar-ink);
    font-size: 16px;
    font-weight: 600;
    font-variant-numeric: tabular-nums;
    pointer-events: none;
}

.island {
    display: grid;
    width: 116px;
    height: 32px;
    border-radius: 16px;
    background: #060607;
    color: #fff;
}
