.product {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    gap: 12px;
    margin: 4px 16px 20px;
    padding: 14px;
    border-radius: 12px;
    background: var(--cell);
    font-size: 17px;
}

.product small,
.note {
    display: block;
    margin-top: 3px;
    color: var(--label-soft);
    font-size: 13px;
}

.pay {
    height: 50px;
    margin: 0 16px;
    border-radius: 14px;
    background: var(--tint);
    color: var(--on-tint);
    font-size: 17px;
    font-weight: 600;
}

.pay:active {
    opacity: 0.7;
}

.note {
    margin: 12px 16px calc(var(--safe-bottom) + 12px);
    text-align: center;
}
