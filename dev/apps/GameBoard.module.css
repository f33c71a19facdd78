.board {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 8px;
    padding: 10px;
    border-radius: 24px;
    background: var(--cell);
}

.board button {
    display: grid;
    place-items: center;
    aspect-ratio: 1;
    border-radius: 16px;
    background: oklch(0.62 0.15 calc(var(--hue) - 24));
    color: #fff;
    transition:
        scale var(--pace) var(--glide),
        opacity var(--pace);
}

.board [aria-pressed='true'] {
    scale: 0.6;
    opacity: 0.2;
}

.score {
    margin-top: 16px;
    font-weight: 600;
    text-align: center;
}
