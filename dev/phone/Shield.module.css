/* These colours are the system's, for when the plan can't be read. */
.shield {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 6px;
    padding: var(--safe-top) 28px calc(var(--safe-bottom) + 12px);
    background: var(--sheet);
    color: var(--label);
    font-size: 17px;
    text-align: center;
    overflow-y: auto;
}

.message {
    display: grid;
    flex: 1;
    place-content: center;
    justify-items: center;
    gap: 10px;
}

.message h1 {
    margin-top: 10px;
    font-size: 28px;
    overflow-wrap: anywhere;
}

.message p {
    line-height: 1.45;
    white-space: pre-line;
}

.shield button {
    min-height: 52px;
    border-radius: 14px;
    font-weight: 600;
}

.shield button:active {
    opacity: 0.7;
}

.primary {
    background: var(--tint);
    color: var(--on-tint);
}
