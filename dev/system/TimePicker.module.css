.pill {
    display: grid;
    align-items: center;
    width: fit-content;
    min-height: 44px;
    border-radius: 10px;
    color: var(--label);
    font-size: 17px;
    font-variant-numeric: tabular-nums;
    outline-offset: 0;
}

.pill span {
    padding: 7px 12px;
    border-radius: 8px;
    background: var(--fill);
    line-height: 22px;
}

.pill:active span,
.pill[aria-expanded='true'] span {
    background: var(--tint);
    color: var(--on-tint);
}
