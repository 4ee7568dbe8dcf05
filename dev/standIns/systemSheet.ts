interface SystemSheet {
    /** Names the part of the phone that the sheet stands in for. */
    title: string;
    body?: string | HTMLElement;
    buttonLabels: string[];
}

/** Shows a browser dialog in place of the phone's own UI. Resolves the pressed label, or "" on Escape. */
export function showSystemSheet({ title, body = '', buttonLabels }: SystemSheet): Promise<string> {
    const dialog = Object.assign(document.createElement('dialog'), {
        className: 'system-sheet',
        ariaLabel: title,
    });
    const heading = Object.assign(document.createElement('h2'), { textContent: title });
    const content = Object.assign(document.createElement('div'), { tabIndex: 0 });
    const form = Object.assign(document.createElement('form'), { method: 'dialog' });
    content.append(body);
    form.append(
        ...buttonLabels.map((label) =>
            Object.assign(document.createElement('button'), { value: label, textContent: label }),
        ),
    );
    dialog.append(heading, content, form);
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
        dialog.addEventListener('close', () => {
            dialog.remove();
            resolve(dialog.returnValue);
        });
    });
}
