export function createFakePrinter() {
    return { printHtml: jest.fn(async (_html: string) => {}) };
}
