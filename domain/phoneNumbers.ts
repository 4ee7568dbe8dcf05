/** Finds phone numbers in free text by their shape, so that dates, ZIP codes and addresses never match. */
export interface PhoneNumber {
    /** "(510) 555-0142", "211" or "+44 20 7946 0958". It never includes the extension. */
    number: string;
    extension: string | null;
}

const SEPARATOR = '[ \\u00a0.\\u2010-\\u2015-]';
const NUMBER_START = '(?<![\\w$+=]|\\d[.-]|[a-z]/)';
const NUMBER_END = '(?![\\d@]|[.-]\\d)';
// "Suite 200 555-0142" and "Case #2025550142" have ten digits, but no area code.
const ROOM_NUMBER = '(?<=\\b(?:suite|ste|apt|unit|room|rm|box)[ .:#]{1,3})\\d{3} \\d{3}[.-]';
const IDENTIFIER = '(?<=\\b(?:case|claim|account|id|npi)(?: number| no)?[ .:#]{1,4})\\d{10}';

const AREA_CODE = `(?:\\([2-9]\\d\\d\\)${SEPARATOR}?|[2-9]\\d\\d(?:${SEPARATOR}|/)?)`;
const NATIONAL_NUMBER = `(?:\\+?1${SEPARATOR}?)?(${AREA_CODE}\\d{3}${SEPARATOR}?\\d{4}|8\\d\\d-\\d{3}-[a-z]{4}\\b)`;
const INTERNATIONAL_NUMBER = `(\\+[2-9](?:${SEPARATOR}?\\d){7,14})`;
const EXTENSION = '(?:,? ?\\(?(?:x|ext|extension|#)[.:]? ?(\\d{1,6}))?';

// 211 is also a street or room number, so it needs hyphens, a preceding verb or a clause of its own.
const SERVICE_CODE = '(?:[2-9]11|988)';
const SERVICE_NUMBER = [
    '[2-9]-1-1|9-8-8',
    `(?<=\\b(?:call|dial|text|phone|tel)[.:]? )${SERVICE_CODE}`,
    `(?<=^|[,;] |\\bor )${SERVICE_CODE}(?= *(?:$|[,;.](?!\\d)|\\(|or\\b|(?:hot|help|life)line))`,
].join('|');

const PHONE_NUMBER_PATTERN = new RegExp(
    `${NUMBER_START}(?!${ROOM_NUMBER}|${IDENTIFIER})` +
        `(?:${NATIONAL_NUMBER}|${INTERNATIONAL_NUMBER}|(${SERVICE_NUMBER}))${NUMBER_END}${EXTENSION}`,
    'gim',
);

const KEYPAD_LETTERS = ['', '', 'abc', 'def', 'ghi', 'jkl', 'mno', 'pqrs', 'tuv', 'wxyz'];

function toDigits(text: string): string {
    return text
        .toLowerCase()
        .replace(/[a-z]/g, (letter) =>
            String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
        )
        .replace(/\D/g, '');
}

function isFaxNumber({ input, index, 0: matchedText }: RegExpExecArray): boolean {
    return (
        /(?<!phone\/)\bfax(?: number)?[ .:#]*$/i.test(input.slice(0, index)) ||
        /^ ?\(fax\)/i.test(input.slice(index + matchedText.length))
    );
}

function toPhoneNumber([
    ,
    national = '',
    international,
    serviceCode = '',
    extension,
]: RegExpExecArray): PhoneNumber {
    const digits = toDigits(national || serviceCode);
    return {
        number: international ?? digits.replace(/^(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3'),
        extension: extension ?? null,
    };
}

/** "(510) 555-0142, ext. 12". */
export function formatPhoneNumber({ number, extension }: PhoneNumber): string {
    return extension ? `${number}, ext. ${extension}` : number;
}

/** Returns each distinct number in order of appearance, without fax numbers. */
export function findPhoneNumbers(text: string): PhoneNumber[] {
    const phoneNumbers = [...text.matchAll(PHONE_NUMBER_PATTERN)]
        .filter((match) => !isFaxNumber(match))
        .map(toPhoneNumber);
    return [
        ...new Map(phoneNumbers.map((phoneNumber) => [formatPhoneNumber(phoneNumber), phoneNumber])).values(),
    ];
}
