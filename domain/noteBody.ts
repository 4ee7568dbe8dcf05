/** Edits to a note's body. The body is plain text: headings are ordinary lines, which the user may change. */
import type { NoteFormat } from './note';

interface NoteSection {
    heading: string;
    prompt: string;
}

const ASSESSMENT_SECTION: NoteSection = {
    heading: 'Assessment:',
    prompt: 'What strengths, progress or barriers did you notice together?',
};
const PLAN_SECTION: NoteSection = {
    heading: 'Plan:',
    prompt: 'What will each of you do next, and when will you meet?',
};

export const NOTE_SECTIONS: Record<NoteFormat, NoteSection[]> = {
    dap: [
        { heading: 'Data:', prompt: 'What did they share, and what did you do together?' },
        ASSESSMENT_SECTION,
        PLAN_SECTION,
    ],
    soap: [
        { heading: 'Subjective:', prompt: 'How are things going, in their own words?' },
        { heading: 'Objective:', prompt: 'What did you see, and what support did you offer?' },
        ASSESSMENT_SECTION,
        PLAN_SECTION,
    ],
    narrative: [],
};

const HEADINGS = new Set(Object.values(NOTE_SECTIONS).flatMap((sections) => sections.map(getHeading)));

function getHeading(section: NoteSection): string {
    return section.heading;
}

function isHeadingLine(line: string): boolean {
    return HEADINGS.has(line.trim());
}

/** Leaves one line to write on and one blank line under each heading. */
function formatHeadings(headings: string[]): string {
    return headings.map((heading) => `${heading}\n`).join('\n\n');
}

export function removeHeadings(body: string): string {
    return body
        .split('\n')
        .filter((line) => !isHeadingLine(line))
        .join('\n');
}

/** False when body holds only headings and whitespace. */
export function hasWrittenText(body: string): boolean {
    return removeHeadings(body).trim() !== '';
}

/** Replaces the headings when body holds nothing else. Otherwise appends the ones that it lacks. */
export function applyNoteFormat(body: string, format: NoteFormat): string {
    const headings = NOTE_SECTIONS[format].map(getHeading);
    if (!hasWrittenText(body)) {
        return formatHeadings(headings);
    }
    const lines = body.split('\n').map((line) => line.trim().toLowerCase());
    const missingHeadings = headings.filter(
        (heading) => !lines.some((line) => line.startsWith(heading.toLowerCase())),
    );
    return missingHeadings.length === 0 ? body : `${body.trimEnd()}\n\n${formatHeadings(missingHeadings)}`;
}

/** The start of the line after the first heading, or the end of body when there is no such line. */
function findDefaultInsertionIndex(body: string): number {
    const lines = body.split('\n');
    const headingIndex = lines.findIndex((line) =>
        [...HEADINGS].some((heading) => line.trimStart().startsWith(heading)),
    );
    return headingIndex === -1
        ? body.length
        : Math.min(body.length, lines.slice(0, headingIndex + 1).join('\n').length + 1);
}

/** Inserts whole lines at cursorIndex or, when it is null, under the first heading. */
export function insertLines(
    body: string,
    lines: string[],
    cursorIndex: number | null,
): { body: string; cursorIndex: number } {
    const index = cursorIndex ?? findDefaultInsertionIndex(body);
    const prefix = body.slice(0, index);
    const suffix = body.slice(index);
    const leadingBreak = prefix === '' || prefix.endsWith('\n') ? '' : '\n';
    const trailingBreak = suffix === '' || suffix.startsWith('\n') ? '' : '\n';
    const textBeforeCursor = prefix + leadingBreak + lines.join('\n');
    return { body: textBeforeCursor + trailingBreak + suffix, cursorIndex: textBeforeCursor.length };
}
