.group {
    display: grid;
    gap: 6px;
    padding: 10px 16px 12px;
}

.group + .group {
    border-top: 1px solid var(--page-control);
}

.title {
    display: flex;
    justify-content: space-between;
    margin-bottom: 2px;
    color: var(--page-go);
    font-weight: 600;
    font-variant-numeric: tabular-nums;
}

.title h3 {
    color: var(--page-ink);
    font: inherit;
}

.row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 6px;
    min-width: 0;
}

.pair {
    composes: row;
    display: grid;
    grid-template-columns: 1fr 1fr;
}

label.row {
    min-height: calc(var(--control-height) - 6px);
    color: var(--page-ink-soft);
}

.row :is(button, select, input:not([role='switch'])) {
    min-width: 0;
    height: var(--control-height);
    padding: 0 6px;
    border-radius: 8px;
    color: var(--page-ink);
    white-space: nowrap;
}

.row button {
    flex: auto;
    background: var(--page-control);
}

.row button:hover {
    filter: brightness(1.2);
}

.row button:active {
    filter: brightness(0.9);
}

.row :is(select, input:not([role='switch'])) {
    width: 200px;
    border: 1px solid var(--page-edge);
    background: var(--page-raised);
}

.error {
    color: var(--page-warn);
}
