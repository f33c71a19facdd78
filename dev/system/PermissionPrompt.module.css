.question {
    padding: 20px 16px;
    font-size: 13px;
    line-height: 1.3;
    text-align: center;
}

.question h2 {
    margin-bottom: 5px;
    font-size: 17px;
    font-weight: 600;
}

.answers {
    display: grid;
    grid-template-columns: 1fr 1fr;
    border-top: 1px solid var(--rule);
    color: var(--tint);
    font-size: 17px;
}

.answers button {
    height: 46px;
    outline-offset: -5px;
}

.answers button:active {
    background: var(--fill);
}

.answers button + button {
    border-left: 1px solid var(--rule);
    font-weight: 600;
}
