export interface Printer {
    /** Opens the system's print dialog. Resolves whether the user prints or cancels. */
    printHtml(html: string): Promise<void>;
}
