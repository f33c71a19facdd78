.backdrop {
    position: absolute;
    inset: 0;
    backdrop-filter: blur(10px);
    pointer-events: none;
}
