import type { Tour } from '../support/preview';

export const crisisTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Crisis support');
    await preview.inspect('crisis-support');
    await preview.scrollTo(preview.getControl('heading', 'Favorite coping tools'));
    await preview.inspect('crisis-support-plan');

    await preview.open();
    await preview.openClient('Jo P.', 'Crisis support');
    await preview.scrollTo(preview.getControl('button', 'Open WRAP'));
    await preview.inspect('crisis-support-empty');
};
