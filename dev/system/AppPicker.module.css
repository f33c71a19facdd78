.list {
    padding: 0 16px calc(var(--safe-bottom) + 16px);
    border-top: 1px solid var(--rule);
    overflow-y: auto;
    scroll-padding-bottom: calc(var(--safe-bottom) + 16px);
}

.list h3 {
    margin: 18px 16px 7px;
    color: var(--label-soft);
    font-size: 13px;
    font-weight: 400;
    text-transform: uppercase;
}

.list strong {
    font-weight: 600;
}

.tick {
    display: grid;
    flex: none;
    place-content: center;
    width: 24px;
    height: 24px;
    border: 1.5px solid var(--label-off);
    border-radius: 50%;
    appearance: none;
    cursor: pointer;
}

.tick:checked {
    border-color: var(--tint);
    background: var(--tint);
}

.tick:checked::after {
    content: '';
    width: 4px;
    height: 10px;
    border: solid var(--on-tint);
    border-width: 0 2px 2px 0;
    transform: translateY(-1px) rotate(42deg);
}
