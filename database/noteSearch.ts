/** The SQL condition that matches a search term in a note's body. */
import type { SqlValue } from '@/types/database';

export interface SqlFragment {
    sql: string;
    parameters: Record<string, SqlValue>;
}

// iOS keyboards type ’ where others type '.
export const NORMALIZED_BODY = "replace(body, '’', '''')";

/** From most to least frequent in English text. */
const LETTERS_BY_FREQUENCY = 'etaoinshrdlcumwfgypbvkjxqz';
/** A shorter suffix occurs in most bodies, so it excludes too few. */
const MIN_SUFFIX_LENGTH = 3;

export function normalizeApostrophes(text: string): string {
    return text.replaceAll('’', "'");
}

function createLikePattern(text: string): string {
    return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The suffix of searchTerm that starts at its least frequent letter. */
function selectRareSuffix(searchTerm: string): string {
    const characters = [...searchTerm];
    const ranks = characters
        .slice(0, Math.max(1, characters.length - MIN_SUFFIX_LENGTH + 1))
        .map((character) => LETTERS_BY_FREQUENCY.indexOf(character.toLowerCase()));
    return characters.slice(ranks.indexOf(Math.max(...ranks))).join('');
}

/**
 * LIKE attempts a match at each occurrence of its pattern's first character, so a prefilter that starts at a rare
 * letter is faster. The prefilter accepts any character for an apostrophe, and the second LIKE is exact.
 */
export function createBodyCondition(searchTerm: string): SqlFragment {
    const normalizedTerm = normalizeApostrophes(searchTerm);
    const body = normalizedTerm.includes("'") ? NORMALIZED_BODY : 'body';
    return {
        sql: `body LIKE $prefilterPattern ESCAPE '\\' AND ${body} LIKE $exactPattern ESCAPE '\\'`,
        parameters: {
            $prefilterPattern: createLikePattern(selectRareSuffix(normalizedTerm)).replaceAll("'", '_'),
            $exactPattern: createLikePattern(normalizedTerm),
        },
    };
}
