.notification-list {
    position: fixed;
    top: 12px;
    left: 50%;
    z-index: 10;
    display: grid;
    gap: 8px;
    width: min(366px, 100vw - 24px);
    translate: -50%;
}

@media (min-width: 600px) {
    .notification-list {
        top: max(28px, 50vh - 410px);
    }
}

.notification {
    display: flex;
    border: 1px solid var(--field-border);
    border-radius: 20px;
    font:
        15px / 1.4 system-ui,
        sans-serif;
    color: var(--foreground);
    background: var(--surface);
    box-shadow: 0 8px 28px #0b162240;
}

.notification button {
    min-width: 48px;
    padding: 12px 16px;
    cursor: pointer;
}

.notification button:first-child {
    flex: 1;
    font-weight: 600;
    text-align: start;
    overflow-wrap: anywhere;
}

.notification button:first-child::before {
    content: 'Evenstep' / '';
    display: block;
    font-size: 13px;
    font-weight: 400;
    color: var(--muted);
}
