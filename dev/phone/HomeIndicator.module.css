.indicator {
    position: absolute;
    bottom: 0;
    left: calc(50% - 90px);
    display: grid;
    place-items: end center;
    width: 180px;
    height: var(--safe-bottom);
    padding-bottom: 8px;
    outline: none;
    touch-action: none;
}

.indicator span {
    width: 140px;
    height: 22px;
    border-radius: 11px;
    background: var(--bar-ink);
    color: var(--on-bar-ink);
    font-size: 12px;
    font-weight: 600;
    line-height: 22px;
    overflow: hidden;
    user-select: none;
    transition: height var(--pace) var(--glide);
}

.indicator:focus-visible span {
    outline: 2px solid var(--tint);
    outline-offset: 2px;
}

.indicator[data-known='true']:not(:focus-visible) span {
    height: 5px;
    font-size: 0;
}

@media (hover: hover) {
    .indicator[data-at-home='false']:hover span {
        height: 22px;
        font-size: 12px;
    }
}
