export function isDiskFullError(error: unknown): boolean {
    return error instanceof Error && /disk is full|no space left|ENOSPC/i.test(error.message);
}

export function getWriteErrorMessage(error: unknown): string {
    return isDiskFullError(error)
        ? 'Not saved: this phone is out of storage. Free some space, then try again.'
        : 'Not saved: the phone could not store this change. Please try again.';
}
