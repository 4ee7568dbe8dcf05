import { applyNoteFormat, hasWrittenText, insertLines } from '@/domain/noteBody';

const DAP_BODY = 'Data:\n\n\nAssessment:\n\n\nPlan:\n';
const SOAP_BODY = 'Subjective:\n\n\nObjective:\n\n\nAssessment:\n\n\nPlan:\n';

describe('applyNoteFormat', () => {
    test.each([
        ['', 'dap', DAP_BODY],
        [DAP_BODY, 'soap', SOAP_BODY],
        [SOAP_BODY, 'narrative', ''],
        [' Data: \r\n\r\nPlan:', 'soap', SOAP_BODY],
    ] as const)('replaces the headings of %j for %s', (body, format, expectedBody) => {
        expect(applyNoteFormat(body, format)).toBe(expectedBody);
    });

    test('appends only the missing headings to written text', () => {
        expect(applyNoteFormat('Data:\nWe met.\nAssessment:\nplan: call Friday', 'soap')).toBe(
            'Data:\nWe met.\nAssessment:\nplan: call Friday\n\nSubjective:\n\n\nObjective:\n',
        );
    });

    test('leaves written text unchanged for narrative', () => {
        expect(applyNoteFormat('Data:\nWe met.\n', 'narrative')).toBe('Data:\nWe met.\n');
    });
});

test('text on the line of a heading counts as written', () => {
    expect(hasWrittenText('Data: we met')).toBe(true);
});

describe('insertLines', () => {
    test.each([
        ['under the first heading', DAP_BODY, null, 'Data:\nA\nB\n\nAssessment:\n\n\nPlan:\n'],
        ['under a heading that has text on its line', 'Data: met\nPlan:', null, 'Data: met\nA\nB\nPlan:'],
        ['under a heading on the last line', 'Plan:', null, 'Plan:\nA\nB'],
        ['at the end of a body without headings', 'We met.', null, 'We met.\nA\nB'],
        ['into an empty body', '', null, 'A\nB'],
        ['at a cursor inside a line', 'One.Two.', 4, 'One.\nA\nB\nTwo.'],
        ['at a cursor at index 0', 'Data:', 0, 'A\nB\nData:'],
    ])('inserts %s', (_name, body, cursorIndex, expectedBody) => {
        expect(insertLines(body, ['A', 'B'], cursorIndex).body).toBe(expectedBody);
    });

    test('returns the index after the inserted lines', () => {
        expect(insertLines('One.Two.', ['A'], 4).cursorIndex).toBe('One.\nA'.length);
    });
});
