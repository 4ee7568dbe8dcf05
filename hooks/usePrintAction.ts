import { useState } from 'react';
import { useDependencies } from './useDependencies';
import { useToast } from './useToast';

interface PrintAction {
    /** Reports its own failure and never rejects. */
    printHtml: (html: string) => Promise<void>;
    /** The printer rejects a second request while this is true. */
    isPrinting: boolean;
}

export function usePrintAction(): PrintAction {
    const { printer } = useDependencies();
    const showToast = useToast();
    const [isPrinting, setIsPrinting] = useState(false);

    async function printHtml(html: string): Promise<void> {
        setIsPrinting(true);
        await printer
            .printHtml(html)
            .catch(() => showToast('Could not print. Please try again.', { isError: true }));
        setIsPrinting(false);
    }

    return { printHtml, isPrinting };
}
