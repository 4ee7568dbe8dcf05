import { addCalendarDays, toCalendarDate, toInstant } from '@/domain/dates';
import { createEmptyRecordSet, type RecordSet } from '@/domain/recordSet';
import { WRAP_SECTIONS } from '@/domain/wrap';
import {
    SAMPLE_CLIENTS,
    SAMPLE_COPING_TOOLS,
    SAMPLE_NOTE_BODIES,
    SAMPLE_RESOURCES,
    SAMPLE_WRAP,
    type SampleClient,
    type SampleGoal,
} from './sampleContent';

/** Mood by day, from yesterday backward. 0 is a day without a check-in. */
const MOOD_HISTORY = [5, 4, 3, 4, 0, 3, 4, 3, 3, 0, 3, 2, 3, 3, 3, 0, 2, 3, 4, 3, 0, 2, 3, 3, 2, 3];
const PAST_VISIT_COUNT = 3;

interface SampleContext {
    records: RecordSet;
    clientId: string;
    getDate: (dayOffset: number) => string;
    updatedAt: string;
}

function addGoal(
    { records, clientId, getDate, updatedAt }: SampleContext,
    { steps, targetDayOffset, ...goal }: SampleGoal,
): void {
    const goalId = `sample-goal-${records.goals.length}`;
    records.goals.push({
        ...goal,
        id: goalId,
        clientId,
        targetDate: getDate(targetDayOffset),
        createdAt: updatedAt,
        updatedAt,
    });
    steps.forEach(({ text, dayOffset, done = false }, sortOrder) => {
        const dueDate = getDate(dayOffset);
        records.actionSteps.push({
            id: `${goalId}-step-${sortOrder}`,
            goalId,
            clientId,
            text,
            dueDate,
            done,
            doneAt: done ? toInstant(dueDate, '00:00') : null,
            sortOrder,
            updatedAt,
        });
    });
}

function addPlans({ records, clientId, getDate, updatedAt }: SampleContext): void {
    const planId = `${clientId}-plan`;
    records.wrapPlans.push({ id: planId, clientId, versionDate: updatedAt });
    for (const section of WRAP_SECTIONS) {
        records.wrapEntries.push(
            ...SAMPLE_WRAP[section].map((text, sortOrder) => ({
                id: `${planId}-${section}-${sortOrder}`,
                planId,
                section,
                text,
                sortOrder,
                updatedAt,
            })),
        );
    }
    records.copingTools.push(
        ...SAMPLE_COPING_TOOLS.map((tool, index) => ({
            ...tool,
            id: `${clientId}-tool-${index}`,
            clientId,
            updatedAt,
        })),
    );
    SAMPLE_RESOURCES.forEach(({ followUpDayOffset, ...resource }, index) => {
        const followUpDate = followUpDayOffset === undefined ? null : getDate(followUpDayOffset);
        records.resources.push({
            ...resource,
            id: `${clientId}-resource-${index}`,
            clientId,
            followUpDate,
            updatedAt,
        });
    });
}

function addCheckIns({ records, clientId, getDate, updatedAt }: SampleContext, dayCount: number): void {
    const toolIds = records.copingTools.filter((tool) => tool.clientId === clientId).map((tool) => tool.id);
    MOOD_HISTORY.slice(0, dayCount).forEach((mood, index) => {
        if (mood > 0) {
            records.checkIns.push({
                id: `${clientId}-check-in-${index}`,
                clientId,
                date: getDate(-index - 1),
                mood,
                energy: mood - (index % 2),
                sleepQuality: Math.min(4, mood),
                stress: 6 - mood,
                sleepHours: 4.5 + Math.min(3, mood),
                note: index === 0 ? 'Good talk with my sister.' : null,
                copingToolIds: toolIds.filter((_, toolIndex) => index % (toolIndex + 2) === 0),
                updatedAt,
            });
        }
    });
}

function addVisits(
    { records, clientId, getDate, updatedAt }: SampleContext,
    { nextVisit, hasDraftNote }: SampleClient,
): void {
    if (!nextVisit) {
        return;
    }
    for (let weekOffset = -PAST_VISIT_COUNT; weekOffset <= 1; weekOffset++) {
        const dayOffset = nextVisit.dayOffset + 7 * weekOffset;
        const date = getDate(dayOffset);
        const location = 'Library, room 2';
        if (weekOffset < 0 && dayOffset >= 0) {
            continue;
        }
        records.appointments.push({
            id: `${clientId}-visit-${date}`,
            clientId,
            title: 'Weekly visit',
            startsAt: toInstant(date, nextVisit.time),
            location,
            notes: null,
            reminderLead: '1h',
            reminderId: null,
            calendarEventId: null,
            updatedAt,
        });
        if (dayOffset < 0) {
            const isDraft = hasDraftNote && weekOffset === -1;
            const writtenAt = toInstant(date, '17:00');
            records.notes.push({
                id: `${clientId}-note-${date}`,
                clientId,
                format: 'dap',
                sessionDate: date,
                startTime: nextVisit.time,
                durationMin: 45,
                contactType: 'inPerson',
                location,
                body: SAMPLE_NOTE_BODIES.at(weekOffset % SAMPLE_NOTE_BODIES.length) ?? '',
                state: isDraft ? 'draft' : 'final',
                finalizedAt: isDraft ? null : writtenAt,
                updatedAt: writtenAt,
            });
        }
    }
}

export function createSampleCaseload(now: Date): RecordSet {
    const records = createEmptyRecordSet();
    const getDate = (dayOffset: number): string => addCalendarDays(toCalendarDate(now), dayOffset);
    const updatedAt = toInstant(getDate(-4), '15:00');

    SAMPLE_CLIENTS.forEach((sample, index) => {
        const { displayName, preferredName = null, pronouns = null, program, status = 'active' } = sample;
        const context = { records, clientId: `sample-client-${index}`, getDate, updatedAt };
        const intakeDate = getDate(-120 + 7 * index);
        records.clients.push({
            id: context.clientId,
            displayName,
            preferredName,
            pronouns,
            program,
            status,
            intakeDate,
            createdAt: toInstant(intakeDate, '09:00'),
            updatedAt,
        });
        sample.goals?.forEach((goal) => addGoal(context, goal));
        if (sample.hasFullPlans) {
            addPlans(context);
        }
        if (sample.nextVisit) {
            addCheckIns(context, sample.hasFullPlans ? MOOD_HISTORY.length : index);
        }
        addVisits(context, sample);
    });
    return records;
}
