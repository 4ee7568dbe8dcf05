import { printAsync } from 'expo-print';
import { nativePrinter } from '@/native/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

function rejectNextPrint(code: string) {
    jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('the document is printed with page margins', async () => {
    await nativePrinter.printHtml('<p>Plan</p>');

    expect(printAsync).toHaveBeenLastCalledWith({
        html: '<p>Plan</p>',
        margins: { top: 54, right: 54, bottom: 54, left: 54 },
    });
});

test('closing the iOS print dialog without printing resolves', async () => {
    rejectNextPrint('ERR_PRINT_INCOMPLETE');

    await expect(nativePrinter.printHtml('<p>Plan</p>')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
    rejectNextPrint('ERR_PRINTING_JOB_FAILED');

    await expect(nativePrinter.printHtml('<p>Plan</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
