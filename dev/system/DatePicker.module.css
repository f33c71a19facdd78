.calendar {
    align-self: center;
    width: 100%;
    max-width: 320px;
    color: var(--label);
    font-size: 17px;
}

.month {
    display: grid;
    grid-template-columns: 1fr 44px 44px;
    align-items: center;
    padding-left: 6px;
    font-weight: 600;
}

.month button {
    display: grid;
    place-items: center;
    height: 44px;
    color: var(--tint);
}

.days {
    display: grid;
    grid-template-columns: repeat(7, minmax(0, 1fr));
    font-variant-numeric: tabular-nums;
    text-align: center;
}

.days small {
    padding-bottom: 4px;
    color: var(--label-soft);
    font-size: 11px;
    font-weight: 600;
    text-transform: uppercase;
}

.days button {
    aspect-ratio: 1;
}

.calendar button {
    border-radius: 50%;
    outline-offset: 0;
}

.calendar button:is(:disabled, [aria-disabled='true']) {
    color: var(--label-off);
    cursor: default;
}

.days button:enabled:active {
    background: var(--fill);
}

.days button[aria-pressed='true']:enabled {
    background: var(--tint);
    color: var(--on-tint);
    font-weight: 600;
    outline-offset: 2px;
}
