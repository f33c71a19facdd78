.switch {
    flex: none;
    width: 3em;
    height: 1.85em;
    border-radius: 1em;
    background: radial-gradient(circle, #fff 0.76em, transparent calc(0.76em + 1px)) left / 1.85em no-repeat #7c828c;
    appearance: none;
    cursor: pointer;
    transition: background var(--pace) var(--glide);
}

.switch:checked {
    background-color: #2fa85c;
    background-position: right;
}
