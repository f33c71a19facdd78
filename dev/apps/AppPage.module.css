.page {
    flex: 1;
    margin-top: var(--safe-top);
    padding: 16px 16px calc(var(--safe-bottom) + 16px);
    font-size: 17px;
    outline-offset: -2px;
    overflow-y: auto;
}

.title {
    display: flex;
    align-items: center;
    justify-content: space-between;
}

.title h1 {
    font-size: 32px;
    letter-spacing: -0.02em;
}

.page h2 {
    margin: 22px 0 10px;
    color: var(--label-soft);
    font-size: 15px;
    font-weight: 600;
}
