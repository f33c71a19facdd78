.group {
    border-radius: 12px;
    background: var(--cell);
}

.cell {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    min-height: 48px;
    padding: 0 16px;
    border-radius: 12px;
    font-size: 17px;
    text-align: left;
    outline-offset: -2px;
}

.cell + .cell {
    background: linear-gradient(var(--rule), var(--rule)) right top / calc(100% - 58px) 1px no-repeat;
}

.cell:is(button, label):active {
    background-color: var(--fill);
}

.text {
    flex: 1;
}

.link {
    color: var(--tint);
}

.footnote {
    margin: 8px 16px 24px;
    color: var(--label-soft);
    font-size: 13px;
    line-height: 1.35;
}
