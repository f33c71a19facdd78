.launcher {
    --tint: #fff;
    display: flex;
    flex-direction: column;
    height: 100%;
    padding: var(--safe-top) 0 var(--safe-bottom);
    background:
        radial-gradient(120% 50% at 85% 100%, #1f6a5c, transparent),
        radial-gradient(110% 60% at 0 0, #3a3f7c, transparent), #16263c;
    color: #fff;
}

.grid {
    display: grid;
    flex: 1;
    grid-template-columns: repeat(4, minmax(0, 1fr));
    grid-auto-rows: minmax(min-content, 102px);
    align-content: start;
    gap: 4px 0;
    padding: 2.4cqh 3.5cqw 4px;
    overflow-y: auto;
}

.dock {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    margin: 0 12px;
    padding: 1.7cqh 28px 1.2cqh;
    border-radius: 32px;
    background: #ffffff1f;
}

.app {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 5px;
    width: 100%;
    border-radius: 14px;
    transition: scale var(--pace) var(--glide);
}

.app:active {
    scale: 0.93;
}

.app[data-shielded='true'] > :first-child {
    filter: brightness(0.45) saturate(0.8);
}

.name {
    display: flex;
    align-items: center;
    gap: 2px;
    font-size: 11.5px;
    line-height: 14px;
    white-space: nowrap;
}

@container (max-height: 640px) or (max-width: 350px) {
    .app {
        zoom: 0.86;
    }
}
