import type { Tour } from '../support/preview';

export const sharingTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Share plans');
    await preview.getControl('checkbox', /^Goals/).waitFor();
    await preview.inspect('share-plans');

    for (const planName of ['Goals', 'WRAP', 'Coping Tools', 'Resources']) {
        await preview.pressControl('checkbox', new RegExp(`^${planName},`));
    }
    await preview.inspect('share-plans-none-selected');
    await preview.goBack();

    await preview.pressButton(/^Resources/);
    await preview.pressButton('Share');
    await preview.pressButton('Print');
    await preview.pressButton('Close');
    await preview.inspect('share-one-plan');

    await preview.open({});
    await preview.openClient('Jo P.', 'Share plans');
    await preview.getControl('heading', 'Nothing to share yet').waitFor();
    await preview.inspect('share-plans-empty');
};
