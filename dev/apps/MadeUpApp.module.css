.feed,
.rows,
.tiles {
    display: grid;
    gap: 12px;
}

.tiles {
    grid-template-columns: 1fr 1fr;
}

.entry {
    display: grid;
    border-radius: 16px;
    background: var(--cell);
    overflow: hidden;
}

.entry svg {
    width: 100%;
    aspect-ratio: 1;
}

.entry p {
    padding: 12px 14px;
    font-size: 16px;
    font-weight: 600;
}

.entry small {
    display: block;
    margin-top: 3px;
    color: var(--label-soft);
    font-size: 13px;
    font-weight: 400;
}

.feed svg {
    aspect-ratio: 16 / 10;
}

.rows .entry {
    grid-template-columns: 48px 1fr;
    align-items: center;
    padding: 4px 0 4px 12px;
}

.rows svg {
    border-radius: 50%;
}
