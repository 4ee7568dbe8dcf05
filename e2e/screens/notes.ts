import type { Preview, Tour } from '../support/preview';

async function inspectDialog(
    preview: Preview,
    buttonName: string | RegExp,
    stateName: string,
    cancelLabel = 'Cancel',
) {
    await preview.pressButton(buttonName);
    await preview.inspect(stateName);
    await preview.pressButton(cancelLabel);
}

async function visitDraft(preview: Preview) {
    await preview.pressButton('New Note');
    await preview.inspect('note-editor-empty');
    await preview.pressButton('Insert from today');
    await preview.pickDateTime('Start time', '10:30');
    await preview.enterText('Location', 'Library, room 2');
    await preview.inspect('note-editor');
    await inspectDialog(preview, /, Contact type$/, 'note-contact-type');
    await preview.pressButton(/, Duration$/);
    await preview.inspect('note-duration');
    await preview.enterText('Minutes', '601');
    await preview.pressButton('Done');
    await preview.inspect('note-duration-error');
    await preview.pressButton('45 min');
    await preview.pressButton('More actions');
    await preview.inspect('note-menu');
    await inspectDialog(preview, 'Delete note', 'note-delete');
    await inspectDialog(preview, 'Mark final', 'note-mark-final', 'Keep as draft');
    await preview.enterText('Note text', 'a'.repeat(10_001));
    await preview.inspect('note-editor-too-long');
}

async function visitNoteLog(preview: Preview) {
    await preview.pressButton('Agenda');
    await preview.pressButton('Note log');
    await preview.pressControl('radio', 'This month');
    await preview.inspect('note-log');
    await preview.pressControl('radio', 'Custom');
    await preview.pickDateTime('To', '2020-01-31');
    await preview.inspect('note-log-empty');
    await preview.pressControl('radio', 'This month');
    await preview.getControl('searchbox', 'Search note text').fill('voucher');
    await preview.scrollTo(preview.getControl('heading', 'No matches'));
    await preview.inspect('note-log-no-matches');
}

export const notesTour: Tour = async (preview) => {
    await preview.openClient('Marcus T.', 'Notes');
    await preview.inspect('note-list');
    await preview.pressButton(/, Final$/);
    await preview.inspect('note-final');
    await preview.goBack();
    await visitDraft(preview);

    await preview.open();
    await preview.openClient('Jo P.', 'Notes');
    await preview.inspect('note-list-empty');

    await preview.open();
    await visitNoteLog(preview);
};
