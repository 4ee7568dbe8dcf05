import {
    createGoalFormSchema,
    formatActivationIssues,
    getGoalFormValues,
    listActivationIssues,
} from '@/domain/goalForm';
import { TEST_TODAY, TEST_YESTERDAY } from '../fixtures/time';

const ACTIVE_VALUES = {
    title: 'Get my state ID',
    status: 'active',
    specific: 'Replace my ID at the DMV',
    measurable: 'The card is in my wallet',
    achievable: 'I qualify for the fee waiver',
    relevant: 'I need it to apply for housing',
    targetDate: TEST_TODAY,
};

function listErrorMessages(values, storedStatus?) {
    const result = createGoalFormSchema({ storedStatus, today: TEST_TODAY }).safeParse(values);
    return result.error?.issues.map((issue) => issue.message) ?? [];
}

function formatRefusal(values) {
    return formatActivationIssues(listActivationIssues(values, { storedStatus: 'draft', today: TEST_TODAY }));
}

test('a draft needs only a title', () => {
    expect(listErrorMessages({ ...getGoalFormValues(null), title: 'Walk' })).toEqual([]);
});

test('a goal can become active with today as its target date', () => {
    expect(listErrorMessages(ACTIVE_VALUES, 'draft')).toEqual([]);
});

test.each([undefined, 'draft', 'achieved', 'dropped'])(
    'a goal with stored status %s cannot become active with a past target date',
    (storedStatus) => {
        expect(listErrorMessages({ ...ACTIVE_VALUES, targetDate: TEST_YESTERDAY }, storedStatus)).toEqual([
            'Time-bound target date must be today or later',
        ]);
    },
);

test('an active goal stays valid past its target date', () => {
    expect(listErrorMessages({ ...ACTIVE_VALUES, targetDate: TEST_YESTERDAY }, 'active')).toEqual([]);
});

test('an active goal still needs every SMART field', () => {
    expect(listErrorMessages({ ...ACTIVE_VALUES, relevant: '', targetDate: null }, 'active')).toEqual([
        'Relevant is missing',
        'Time-bound target date is missing',
    ]);
});

test('a missing title and a missing SMART field are reported together', () => {
    expect(listErrorMessages({ ...ACTIVE_VALUES, title: ' ', specific: '' })).toEqual([
        'Title is missing',
        'Specific is missing',
    ]);
});

test('whitespace counts as missing', () => {
    expect(formatRefusal({ ...ACTIVE_VALUES, measurable: ' \n\t' })).toBe(
        'To make this goal active, fill in Measurable.',
    );
});

test('the refusal names every missing field', () => {
    expect(formatRefusal(getGoalFormValues(null))).toBe(
        'To make this goal active, fill in Specific, Measurable, Achievable, Relevant and Time-bound target date.',
    );
});

test('the refusal names a past target date beside a missing field', () => {
    expect(formatRefusal({ ...ACTIVE_VALUES, relevant: '', targetDate: TEST_YESTERDAY })).toBe(
        'To make this goal active, fill in Relevant, and choose a target date of today or later.',
    );
});
