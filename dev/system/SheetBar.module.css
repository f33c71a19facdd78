.bar {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    place-items: center start;
    padding: 6px;
    font-size: 17px;
}

.bar h2 {
    font-size: inherit;
    font-weight: 600;
}

.bar button {
    height: 44px;
    padding: 0 10px;
    border-radius: 10px;
    color: var(--tint);
}

.bar button:active {
    opacity: 0.6;
}

.done {
    justify-self: end;
    font-weight: 600;
}
