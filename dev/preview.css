/* The phone frame, the stand-ins, and browser equivalents of what native views do by themselves. */
html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    position: relative;
    display: flex;
    height: 100%;
    overflow: hidden;
    background: var(--frame-background);
}

body:not(.started) #root::after {
    content: 'Starting Evenstep…';
    margin: auto;
    font-family: sans-serif;
}

@media (min-width: 600px) {
    body {
        display: grid;
        place-items: center;
        background: light-dark(#dde3ea, #07080a);
    }

    #root {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border-radius: 28px;
        box-shadow: 0 12px 48px #0b162240;
    }
}

#root * {
    scrollbar-width: none;
}

#announcements {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

[tabindex='-1']:focus {
    outline: none;
}

#root textarea {
    field-sizing: content;
    resize: none;
}

#root input:focus-visible,
#root textarea:focus-visible {
    outline: none;
    border-color: var(--accent);
}

#root select,
#root ::picker(select) {
    appearance: base-select;
    font: var(--text-base) / 1.375 Figtree_400Regular;
    color: var(--foreground);
    background: var(--surface);
}

#root select {
    align-items: center;
    min-height: 48px;
    padding: 10px 14px;
    border: 0;
    white-space: normal;
    overflow-wrap: anywhere;
}

#root ::picker(select) {
    border: 1px solid var(--field-border);
    border-radius: 14px;
}

#root option {
    min-height: 48px;
    padding: 0 14px;
}

.switch__thumb {
    inset-inline: 2px auto !important;
}

[role='switch'][aria-checked='true'] .switch__thumb {
    inset-inline: auto 2px !important;
}

.date-time-input {
    width: 100%;
    min-height: 52px;
    padding: 0 14px;
    border: 1px solid var(--field-border);
    border-radius: 14px;
    font: min(var(--text-lg), 32px) Figtree_500Medium;
    color: var(--foreground);
}

.system-sheet {
    width: min(358px, 100vw - 32px);
    margin: auto;
    padding: 20px;
    border-radius: 20px;
    font:
        15px / 1.4 system-ui,
        sans-serif;
    color: var(--foreground);
    background: var(--surface);
}

.system-sheet::backdrop {
    background: #0009;
}

.system-sheet h2 {
    font-weight: 700;
}

.system-sheet > div {
    max-height: 60vh;
    margin: 12px 0;
    overflow: auto;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
}

.system-sheet form {
    display: flex;
    gap: 8px;
}

.system-sheet button {
    flex: 1;
    min-height: 48px;
    border-radius: 24px;
    font-weight: 600;
    color: var(--accent);
    background: var(--accent-tint);
}

h1:empty {
    display: none;
}

#root svg {
    flex-shrink: 0;
}

#root select::picker-icon {
    font-size: 12px;
    color: var(--muted);
}

/* Takes what the lock covers out of the browser's tab order. */
[aria-hidden='true'].opacity-0 * {
    visibility: hidden !important;
}

/* On a phone, a screen lower on the stack keeps its layout. Without one, its list would mount every row. */
#root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
    opacity: 0;
}
