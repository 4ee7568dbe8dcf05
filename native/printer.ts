import { printAsync } from 'expo-print';
import { PAGE_MARGIN } from '@/constants/print';
import type { Printer } from '@/types/printer';

// iOS takes its margins from this option, and Android from the document's @page rule.
const IOS_MARGINS = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** iOS rejects with this code when the print dialog is closed without printing. */
function isCancellation(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const nativePrinter: Printer = {
    async printHtml(html) {
        try {
            await printAsync({ html, margins: IOS_MARGINS });
        } catch (error) {
            if (!isCancellation(error)) {
                throw error;
            }
        }
    },
};
