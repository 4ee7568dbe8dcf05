const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
    return numberFormat.format(value);
}

/** `formatCount(3, 'goal')` returns "3 goals". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
    return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present into one detail line. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Joins visible texts into one accessibility label, with commas in place of DETAIL_SEPARATOR. */
export function joinAccessibilityLabel(parts: (string | null | undefined | false)[]): string {
    return parts.filter(Boolean).join(', ').replaceAll(DETAIL_SEPARATOR, ', ');
}

/** Removes NUL characters and, unless isMultiline, replaces each run of line breaks with a space. */
export function sanitizeInputText(text: string, isMultiline: boolean): string {
    const storableText = text.replaceAll('\0', '');
    return isMultiline ? storableText : storableText.replace(/[\r\n]+/g, ' ');
}

function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ').trim();
}

/** Past maxLength code points, the result ends in "…", after a whole word if it can. */
function truncateText(text: string, maxLength: number): string {
    const characters = [...text];
    if (characters.length <= maxLength) {
        return text;
    }
    const lastSpaceIndex = characters.lastIndexOf(' ', maxLength);
    return `${characters.slice(0, lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength).join('')}…`;
}

/** The first maxLength code points of text, on one line. */
export function createExcerpt(text: string, maxLength: number): string {
    return truncateText(collapseWhitespace(text), maxLength);
}

const MAX_EXCERPT_LINE_COUNT = 6;

/** createExcerpt for lists and addresses: it keeps the line breaks between the first non-blank lines. */
export function createMultilineExcerpt(text: string, maxLength: number): string {
    const lines = text
        .split(/[\r\n]/)
        .map(collapseWhitespace)
        .filter(Boolean);
    const ellipsis = lines.length > MAX_EXCERPT_LINE_COUNT ? '…' : '';
    return truncateText(lines.slice(0, MAX_EXCERPT_LINE_COUNT).join('\n') + ellipsis, maxLength);
}
