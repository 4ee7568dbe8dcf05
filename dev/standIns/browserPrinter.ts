import { PAGE_MARGIN } from '@/constants/print';
import type { Printer } from '@/types/printer';
import { showSystemSheet } from './systemSheet';

// A US Letter page, reduced to fit the sheet of a 320-point window.
const PAGE_STYLE = `display: block; width: 8.5in; height: 11in; margin: auto; padding: ${PAGE_MARGIN}pt;
    zoom: 0.3; background: white; border: 1px solid gray; color-scheme: light`;

export function createBrowserPrinter(): Printer {
    return {
        async printHtml(html) {
            const page = Object.assign(document.createElement('iframe'), { title: 'Printout', srcdoc: html });
            page.style.cssText = PAGE_STYLE;
            await showSystemSheet({ title: 'Print preview', body: page, buttonLabels: ['Close'] });
        },
    };
}
