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

export const DETAIL_SEPARATOR = ' · ';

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

/** The start of text on one line. Past maxLength code points it ends in "…", after a whole word if it can. */
export function createExcerpt(text: string, maxLength: number): string {
    const characters = [...text.replace(/\s+/g, ' ').trim()];
    if (characters.length <= maxLength) {
        return characters.join('');
    }
    const lastSpaceIndex = characters.lastIndexOf(' ', maxLength);
    return `${characters.slice(0, lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength).join('')}…`;
}
