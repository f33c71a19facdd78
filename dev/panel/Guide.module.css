.guide {
    flex: none;
    width: 320px;
    padding-left: 60px;
}

.guide h2 {
    margin: 14px 0 20px;
    font-size: 24px;
    font-weight: 800;
    letter-spacing: -0.01em;
}

.guide li {
    display: grid;
    grid-template-columns: 24px 1fr;
    margin-bottom: 14px;
    color: var(--page-ink-soft);
    font-size: 15px;
    line-height: 1.4;
    counter-increment: step;
}

.guide li::before {
    content: counter(step);
    color: var(--page-go);
    font-weight: 800;
}
