import { fireEvent, screen } from '@testing-library/react-native';
import { listCopingTools } from '@/database/copingTools';
import { STARTER_COPING_TOOLS } from '@/domain/starterCopingTools';
import { DEFAULT_CLIENT_ID } from '../../fixtures/records';
import { findInaccessibleControls } from '../../support/accessibility';
import { createDependenciesWithClient } from '../../support/checkIns';
import { countRows } from '../../support/database';
import { flushUpdates, pressButton } from '../../support/interactions';
import { openClient } from '../../support/renderApp';

const [STARTER_TOOL] = STARTER_COPING_TOOLS;

async function openLibrary() {
    const dependencies = createDependenciesWithClient();
    await openClient(dependencies, 'Coping Tools');
    await pressButton('Starter tools');
    return dependencies;
}

test('one tap adds a starter tool with its how-to text', async () => {
    const { database } = await openLibrary();

    await pressButton(`Add ${STARTER_TOOL.name}`);

    expect(listCopingTools(database, DEFAULT_CLIENT_ID)).toMatchObject([STARTER_TOOL]);
});

test('a double tap adds the tool once', async () => {
    const { database } = await openLibrary();
    const addButton = screen.getByRole('button', { name: `Add ${STARTER_TOOL.name}` });

    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await flushUpdates();

    expect(countRows(database, 'copingTools')).toBe(1);
});

test('an added tool opens for editing', async () => {
    await openLibrary();
    await pressButton(`Add ${STARTER_TOOL.name}`);

    await pressButton(`Edit ${STARTER_TOOL.name}`);

    expect(screen.getByLabelText('How to do it')).toHaveDisplayValue(STARTER_TOOL.howTo);
});

test('every control has a role and a name', async () => {
    await openLibrary();
    await pressButton(`Add ${STARTER_TOOL.name}`);

    expect(findInaccessibleControls()).toEqual([]);
});
