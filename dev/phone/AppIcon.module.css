.icon {
    display: grid;
    flex: none;
    place-items: center;
    aspect-ratio: 1;
    border-radius: 23%;
    background: linear-gradient(
        oklch(0.74 var(--chroma) calc(var(--hue) + 10)),
        oklch(0.57 var(--chroma) calc(var(--hue) - 6))
    );
    box-shadow: inset 0 0 0 0.5px #fff4;
    color: #fff;
}
