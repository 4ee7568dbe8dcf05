import { getClientPlans } from '@/database/clientPlans';
import { createHandout } from '@/domain/createHandout';
import { PLAN_KINDS, type PlanKind } from '@/domain/handout';
import { formatHandoutHtml } from '@/domain/handoutHtml';
import { formatHandoutText, listHandoutParagraphs } from '@/domain/handoutText';
import {
    DEFAULT_CLIENT_ID,
    insertTestActionStep,
    insertTestClient,
    insertTestCopingTool,
    insertTestGoal,
    insertTestResource,
    insertTestWrapEntry,
    insertTestWrapPlan,
} from '../fixtures/records';
import { TEST_TODAY } from '../fixtures/time';
import { createTestDatabase } from '../support/database';

const MARKUP_TEXT = '<b>5 & "six"</b>';
const ESCAPED_MARKUP_TEXT = '&lt;b&gt;5 &amp; &quot;six&quot;&lt;/b&gt;';

let database;

beforeEach(() => {
    database = createTestDatabase();
    insertTestClient(database);
    insertTestWrapPlan(database, { versionDate: '2027-01-09T04:00:00.000Z' });
});

function readHandout(planKinds: PlanKind[], displayName = 'Marcus T.') {
    return createHandout(getClientPlans(database, DEFAULT_CLIENT_ID, TEST_TODAY), {
        displayName,
        planKinds,
        today: TEST_TODAY,
    });
}

function readText(...planKinds: PlanKind[]) {
    return formatHandoutText(readHandout(planKinds));
}

test('a goal is written with its SMART fields and steps', () => {
    insertTestGoal(database);
    insertTestActionStep(database, { done: true, dueDate: '2027-01-05' });
    insertTestActionStep(database, { text: 'Go to the DMV', dueDate: '2027-01-20' });

    expect(readText('goals')).toBe(`Marcus T.
My plan as of Jan 12, 2027

GOALS

Get my state ID
Active · 1 of 2 steps done
Specific: Replace my ID at the DMV
Measurable: The card is in my wallet
Achievable: I qualify for the fee waiver
Relevant: I need it to apply for housing
Target date: Feb 15, 2027
[x] Order my birth certificate
[ ] Go to the DMV (due Jan 20, 2027)`);
});

test('the blank fields of a draft goal are omitted', () => {
    insertTestGoal(database, {
        status: 'draft',
        specific: '',
        measurable: ' ',
        achievable: '',
        relevant: '',
        targetDate: null,
    });

    expect(readText('goals')).toMatch(/Get my state ID\nDraft$/);
});

test('active goals come before achieved ones', () => {
    insertTestGoal(database, { id: 'a', title: 'Finished', status: 'achieved' });
    insertTestGoal(database, { id: 'b', title: 'Current' });

    expect(readText('goals')).toMatch(/Current.*Finished/s);
});

test('goals of one status are ordered by target date, as in the goal list', () => {
    insertTestGoal(database, { id: 'a', title: 'Later', targetDate: '2027-06-01' });
    insertTestGoal(database, { id: 'b', title: 'Sooner', targetDate: '2027-02-01' });

    expect(readText('goals')).toMatch(/Sooner.*Later/s);
});

test('WRAP has only its filled sections, in plan order', () => {
    insertTestWrapEntry(database, { section: 'crisisPlan', text: 'Call Andre' });
    insertTestWrapEntry(database, { section: 'wellnessToolbox', text: 'Walk' });

    expect(readText('wrap')).toContain('Wellness Toolbox\n• Walk\n\nCrisis Plan\n• Call Andre');
});

test('the WRAP version is a local date', () => {
    expect(readText('wrap')).toContain('Version of Jan 8, 2027');
});

test('WRAP ends with the crisis lines', () => {
    expect(readText('wrap')).toMatch(/United States.*988.*911\.$/s);
});

test('a coping tool is written with its category, favorite flag and how-to', () => {
    insertTestCopingTool(database, { favorite: true, howTo: 'In for four.\nOut for four.' });

    expect(readText('copingTools')).toContain(
        'Box breathing\nCalming · Favorite\nIn for four.\nOut for four.',
    );
});

test('a resource is written with its contact, next step and follow-up date', () => {
    insertTestResource(database, { contact: '211', nextStep: 'Apply', followUpDate: '2027-01-20' });

    expect(readText('resources')).toContain(
        'Harbor Housing\nHousing · Referred\nContact: 211\nNext step: Apply\nFollow up: Jan 20, 2027',
    );
});

test('a closed resource has no follow-up line', () => {
    insertTestResource(database, { status: 'closed', followUpDate: '2027-01-20' });

    expect(readText('resources')).toMatch(/Housing · Closed$/);
});

test('plans keep their order whatever the order of selection', () => {
    expect(readText('resources', 'goals')).toMatch(/GOALS.*RESOURCES/s);
});

test('another client’s records are never included', () => {
    insertTestClient(database, { id: 'other' });
    insertTestGoal(database, { clientId: 'other', title: 'Private' });
    insertTestWrapPlan(database, { id: 'otherPlan', clientId: 'other' });
    insertTestWrapEntry(database, { planId: 'otherPlan', text: 'Private' });
    insertTestCopingTool(database, { clientId: 'other', name: 'Private' });
    insertTestResource(database, { clientId: 'other', provider: 'Private' });

    expect(readText(...PLAN_KINDS)).not.toContain('Private');
});

test('the preview paragraphs of a long section add up to the shared text', () => {
    for (let index = 0; index < 60; index++) {
        insertTestWrapEntry(database, { text: `Entry ${index}` });
    }

    const previewText = listHandoutParagraphs(readHandout(['wrap']))
        .flatMap(({ heading, lines }) => [
            ...(heading === null ? [] : ['', heading]),
            ...lines.map(({ prefix, text }) => prefix + text),
        ])
        .join('\n');

    expect(previewText.trimStart()).toBe(readText('wrap'));
});

test('markup is escaped in the name, headings, fields and list items of the printout', () => {
    insertTestGoal(database, { title: MARKUP_TEXT, specific: MARKUP_TEXT });
    insertTestWrapEntry(database, { text: MARKUP_TEXT });

    const html = formatHandoutHtml(readHandout(['goals', 'wrap'], MARKUP_TEXT));

    expect(html.split(ESCAPED_MARKUP_TEXT).length - 1).toBe(4);
    expect(html).not.toContain(MARKUP_TEXT);
});

test('the printout’s policy forbids loading anything', () => {
    expect(formatHandoutHtml(readHandout(['wrap']))).toContain(
        `content="default-src 'none'; style-src 'unsafe-inline'"`,
    );
});
