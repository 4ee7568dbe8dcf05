import { AREAS, loadTour } from './support/tours';
import { expect, test } from './support/preview';

for (const area of AREAS) {
    test(`acceptance check 12, offline: ${area} requests only the preview’s own files`, async ({
        page,
        preview,
        baseURL,
    }) => {
        const requestedUrls: string[] = [];
        page.on(
            'request',
            (request) => request.url().startsWith('http') && requestedUrls.push(request.url()),
        );
        await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

        await preview.open();
        await loadTour(area)(preview);

        const ownFile = new RegExp(
            `^${baseURL}/(\\?|$|_expo/static/|assets/|dev/index\\.bundle|favicon\\.ico)`,
        );
        expect(requestedUrls.filter((url) => !ownFile.test(url))).toEqual([]);
    });
}
