import { faker } from '@faker-js/faker/locale/en';
import { REMINDER_LEADS } from '@/domain/appointment';
import { PROGRAMS } from '@/domain/client';
import { COPING_CATEGORIES } from '@/domain/copingTool';
import { addCalendarDays, toCalendarDate, toInstant } from '@/domain/dates';
import { CONTACT_TYPES, NOTE_FORMATS } from '@/domain/note';
import { createEmptyRecordSet, type RecordSet } from '@/domain/recordSet';
import { NEED_AREAS, RESOURCE_STATUSES } from '@/domain/resource';
import { WRAP_SECTIONS } from '@/domain/wrap';

const COUNTS_PER_CLIENT = {
    checkIns: 200,
    notes: 50,
    goals: 6,
    stepsPerGoal: 5,
    wrapEntries: 40,
    appointments: 50,
    resources: 8,
    copingTools: 8,
};
const PAST_DAY_COUNT = 365;
const FUTURE_DAY_COUNT = 45;
const SENTENCE_POOL_SIZE = 2000;

interface GeneratorContext {
    records: RecordSet;
    updatedAt: string;
    /** Oldest first, ending today. */
    pastDates: string[];
    futureDates: string[];
    createText: (sentenceCount: number) => string;
}

const createId = (): string => faker.string.uuid();
const createScore = (): number => faker.number.int({ min: 1, max: 5 });
const hasChance = (probability: number): boolean => faker.datatype.boolean(probability);

function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
    return Array.from({ length }, (_, index) => createItem(index));
}

function addGoal(
    { records, updatedAt, pastDates, futureDates, createText }: GeneratorContext,
    clientId: string,
): void {
    const goalId = createId();
    const status = faker.helpers.arrayElement(['draft', 'active', 'active', 'achieved'] as const);
    records.goals.push({
        id: goalId,
        clientId,
        title: createText(1),
        specific: createText(2),
        measurable: createText(1),
        achievable: createText(1),
        relevant: createText(1),
        targetDate: faker.helpers.arrayElement(futureDates),
        status,
        createdAt: updatedAt,
        updatedAt,
    });
    for (let sortOrder = 0; sortOrder < COUNTS_PER_CLIENT.stepsPerGoal; sortOrder++) {
        const done = status === 'achieved' || hasChance(0.6);
        const dueDate = faker.helpers.arrayElement(done || hasChance(0.15) ? pastDates : futureDates);
        records.actionSteps.push({
            id: createId(),
            goalId,
            clientId,
            text: createText(1),
            dueDate,
            done,
            doneAt: done ? toInstant(dueDate, '00:00') : null,
            sortOrder,
            updatedAt,
        });
    }
}

function addPlans(context: GeneratorContext, clientId: string): string[] {
    const { records, updatedAt, pastDates, futureDates, createText } = context;
    const planId = createId();
    const tools = createList(COUNTS_PER_CLIENT.copingTools, () => ({
        id: createId(),
        clientId,
        name: faker.lorem.words(2),
        category: faker.helpers.arrayElement(COPING_CATEGORIES),
        howTo: createText(3),
        favorite: hasChance(0.3),
        updatedAt,
    }));
    createList(COUNTS_PER_CLIENT.goals, () => addGoal(context, clientId));
    records.copingTools.push(...tools);
    records.wrapPlans.push({ id: planId, clientId, versionDate: updatedAt });
    records.wrapEntries.push(
        ...createList(COUNTS_PER_CLIENT.wrapEntries, (sortOrder) => ({
            id: createId(),
            planId,
            section: faker.helpers.arrayElement(WRAP_SECTIONS),
            text: createText(2),
            sortOrder,
            updatedAt,
        })),
    );
    records.resources.push(
        ...createList(COUNTS_PER_CLIENT.resources, () => ({
            id: createId(),
            clientId,
            needArea: faker.helpers.arrayElement(NEED_AREAS),
            provider: faker.company.name(),
            contact: `(555) 010-${faker.string.numeric(4)}`,
            nextStep: createText(1),
            status: faker.helpers.arrayElement(RESOURCE_STATUSES),
            followUpDate: faker.helpers.arrayElement(hasChance(0.15) ? pastDates : futureDates),
            updatedAt,
        })),
    );
    return tools.map((tool) => tool.id);
}

function addVisits(
    { records, updatedAt, pastDates, futureDates, createText }: GeneratorContext,
    clientId: string,
    toolIds: string[],
): void {
    for (const date of faker.helpers.arrayElements(pastDates, COUNTS_PER_CLIENT.checkIns)) {
        records.checkIns.push({
            id: createId(),
            clientId,
            date,
            mood: createScore(),
            energy: createScore(),
            sleepQuality: createScore(),
            stress: createScore(),
            sleepHours: hasChance(0.7) ? faker.number.int(20) / 2 : null,
            note: hasChance(0.3) ? createText(1) : null,
            copingToolIds: faker.helpers.arrayElements(toolIds, { min: 0, max: 2 }),
            updatedAt,
        });
    }
    for (const date of faker.helpers.arrayElements(
        [...pastDates, ...futureDates],
        COUNTS_PER_CLIENT.appointments,
    )) {
        records.appointments.push({
            id: createId(),
            clientId,
            title: faker.lorem.words(2),
            startsAt: toInstant(date, `${faker.number.int({ min: 10, max: 17 })}:00`),
            location: faker.location.street(),
            notes: null,
            reminderLead: faker.helpers.arrayElement(REMINDER_LEADS),
            reminderId: null,
            calendarEventId: null,
            updatedAt,
        });
    }
    for (const sessionDate of faker.helpers.arrayElements(pastDates, COUNTS_PER_CLIENT.notes)) {
        const isFinal = hasChance(0.97);
        records.notes.push({
            id: createId(),
            clientId,
            format: faker.helpers.arrayElement(NOTE_FORMATS),
            sessionDate,
            startTime: null,
            durationMin: faker.helpers.arrayElement([15, 30, 45, 60]),
            contactType: faker.helpers.arrayElement(CONTACT_TYPES),
            location: null,
            body: createText(faker.number.int({ min: 10, max: 36 })),
            state: isFinal ? 'final' : 'draft',
            finalizedAt: isFinal ? updatedAt : null,
            updatedAt,
        });
    }
}

/** A year of records for clientCount clients. The same options always give the same records. */
export function generateCaseload({
    clientCount,
    seed,
    now,
}: {
    clientCount: number;
    seed: number;
    now: Date;
}): RecordSet {
    faker.seed(seed);
    const today = toCalendarDate(now);
    const sentences = createList(SENTENCE_POOL_SIZE, () => faker.lorem.sentence());
    const context: GeneratorContext = {
        records: createEmptyRecordSet(),
        updatedAt: now.toISOString(),
        pastDates: createList(PAST_DAY_COUNT, (index) => addCalendarDays(today, index + 1 - PAST_DAY_COUNT)),
        futureDates: createList(FUTURE_DAY_COUNT, (index) => addCalendarDays(today, index + 1)),
        createText: (sentenceCount) =>
            createList(sentenceCount, () => faker.helpers.arrayElement(sentences)).join(' '),
    };
    const intakeDate = addCalendarDays(today, -PAST_DAY_COUNT);
    for (let index = 0; index < clientCount; index++) {
        const clientId = createId();
        context.records.clients.push({
            id: clientId,
            displayName: `${faker.person.firstName()} ${faker.person.lastName().charAt(0)}.`,
            preferredName: hasChance(0.2) ? faker.person.firstName() : null,
            pronouns: null,
            program: faker.helpers.arrayElement(PROGRAMS),
            status: hasChance(0.8) ? 'active' : faker.helpers.arrayElement(['paused', 'closed'] as const),
            intakeDate,
            createdAt: toInstant(intakeDate, '09:00'),
            updatedAt: context.updatedAt,
        });
        addVisits(context, clientId, addPlans(context, clientId));
    }
    return context.records;
}
