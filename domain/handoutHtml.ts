import escapeHtml from 'escape-html';
import { PAGE_MARGIN } from '@/constants/print';
import type { Handout, HandoutBlock, HandoutLine } from './handout';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

// WebKit has no `break-after: avoid`, so each heading reserves the height of what must follow it on its page.
const STYLE_SHEET = `
@page { margin: ${PAGE_MARGIN}pt; }
body { margin: 0; font: 16pt/1.4 system-ui, sans-serif; color: black; overflow-wrap: anywhere; }
h1, h2, h3, p { margin: 0; white-space: pre-wrap; break-inside: avoid; }
h1 { font-size: 30pt; line-height: 1.2; }
h2 { margin-top: 26pt; padding-top: 8pt; border-top: 2pt solid; font-size: 24pt; --reserved: 120pt; }
h3 { margin-top: 16pt; font-size: 19pt; --reserved: 56pt; }
h2::after, h3::after {
    content: ''; display: block; height: var(--reserved); margin-bottom: calc(-1 * var(--reserved));
}
p { position: relative; margin-top: 4pt; }
.bullet, .unchecked, .checked { padding-inline-start: 24pt; }
p::before { position: absolute; inset-inline-start: 0; width: 14pt; text-align: center; }
.bullet::before { content: '•'; }
.unchecked::before, .checked::before {
    content: ''; top: 3pt; height: 14pt; border: 1pt solid; border-radius: 3pt; font-size: 13pt; line-height: 14pt;
}
.checked::before { content: '✓'; }
`;

function formatLine({ marker, label, text }: HandoutLine): string {
    const content = label ? `<b>${escapeHtml(label)}:</b> <bdi>${escapeHtml(text)}</bdi>` : escapeHtml(text);
    return `<p dir="auto" class="${marker ?? ''}">${content}</p>`;
}

function formatBlock({ headingLevel, heading, lines }: HandoutBlock): string {
    const tagName = `h${headingLevel}`;
    return [`<${tagName}><bdi>${escapeHtml(heading)}</bdi></${tagName}>`, ...lines.map(formatLine)].join(
        '\n',
    );
}

/** A self-contained, large-type document in black on white. All text is escaped. */
export function formatHandoutHtml(handout: Handout): string {
    return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>My plan</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
${handout.map(formatBlock).join('\n')}
</body>
</html>`;
}
