import type { Handout, HandoutBlock, HandoutLine, LineMarker } from './handout';

const MAX_PARAGRAPH_LINE_COUNT = 25;

const MARKER_PREFIXES: Record<LineMarker, string> = { bullet: '• ', unchecked: '[ ] ', checked: '[x] ' };

/** A part of the handout's text. heading is null in the continuation of a long block. */
export interface HandoutParagraph {
    key: string;
    headingLevel: HandoutBlock['headingLevel'];
    heading: string | null;
    lines: { prefix: string; text: string }[];
}

function formatHeading({ headingLevel, heading }: HandoutBlock): string {
    return headingLevel === 2 ? heading.toUpperCase() : heading;
}

function formatPrefix({ marker, label }: HandoutLine): string {
    return [marker && MARKER_PREFIXES[marker], label && `${label}: `].join('');
}

function formatBlock(block: HandoutBlock): string {
    return [formatHeading(block), ...block.lines.map((line) => formatPrefix(line) + line.text)].join('\n');
}

export function formatHandoutText(handout: Handout): string {
    return handout.map(formatBlock).join('\n\n');
}

/** The text of formatHandoutText in parts of bounded length, for a virtualized list. */
export function listHandoutParagraphs(handout: Handout): HandoutParagraph[] {
    return handout.flatMap((block, blockIndex) => {
        const paragraphCount = Math.max(1, Math.ceil(block.lines.length / MAX_PARAGRAPH_LINE_COUNT));
        return Array.from({ length: paragraphCount }, (_, index) => ({
            key: `${blockIndex}:${index}`,
            headingLevel: block.headingLevel,
            heading: index === 0 ? formatHeading(block) : null,
            lines: block.lines
                .slice(index * MAX_PARAGRAPH_LINE_COUNT, (index + 1) * MAX_PARAGRAPH_LINE_COUNT)
                .map((line) => ({ prefix: formatPrefix(line), text: line.text })),
        }));
    });
}
