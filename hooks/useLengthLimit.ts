import { formatNumber } from '@/domain/text';
import { useToast } from './useToast';

function exceedsLength(text: string, maxLength: number): boolean {
    // A code point takes one or two UTF-16 units, so only lengths between the two bounds need counting.
    return text.length > maxLength && (text.length > 2 * maxLength || [...text].length > maxLength);
}

/** For input without a Save step. The result accepts text of up to maxLength code points, or says why not. */
export function useLengthLimit(subject: string, maxLength: number): (text: string) => boolean {
    const showToast = useToast();
    return (text) => {
        const isTooLong = exceedsLength(text, maxLength);
        if (isTooLong) {
            showToast(`Not added: ${subject} can be up to ${formatNumber(maxLength)} characters.`, {
                isError: true,
            });
        }
        return !isTooLong;
    };
}
