.wheels {
    position: relative;
    display: flex;
    justify-content: center;
    height: 100%;
}

.wheels::before,
.wheel::before,
.wheel span {
    position: absolute;
    inset: calc(50% - 17px) 0;
    border-radius: 8px;
}

.wheels::before {
    content: '';
    inset-inline: 10px;
    background: var(--fill);
}

.wheel {
    position: relative;
    width: 62px;
    color: var(--label-soft);
    font-size: 22px;
    font-variant-numeric: tabular-nums;
    line-height: 34px;
    text-align: center;
    mask-image: linear-gradient(transparent 3%, #000 40% 60%, transparent 97%);
    outline: none;
    cursor: grab;
    touch-action: none;
    user-select: none;
}

.wheel:focus-visible::before {
    content: '';
    border: 2px solid var(--tint);
}

.wheel span {
    backface-visibility: hidden;
}

.wheel[data-dragging='false'] span {
    transition: transform var(--pace) var(--glide);
}

.wheel [data-chosen='true'] {
    color: var(--label);
}
