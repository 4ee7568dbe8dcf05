import type { ActionStep } from './actionStep';
import { COPING_CATEGORY_LABELS, type CopingTool } from './copingTool';
import { formatFullDate } from './dateFormat';
import { GOAL_STATUS_LABELS, SMART_FIELD_LABELS, type Goal } from './goal';
import { formatGoalProgress } from './goalProgress';
import {
    PLAN_KIND_LABELS,
    PLAN_KINDS,
    PLAN_RECORD_TYPES,
    type Handout,
    type HandoutBlock,
    type HandoutLine,
    type PlanKind,
} from './handout';
import { NEED_AREA_LABELS, RESOURCE_STATUS_LABELS, sortResources, type Resource } from './resource';
import { joinDetails } from './text';
import {
    filterEntriesBySection,
    formatWrapVersion,
    WRAP_SECTION_LABELS,
    WRAP_SECTIONS,
    type WrapEntry,
    type WrapPlan,
} from './wrap';

type HandoutGoal = Goal & { steps: ActionStep[] };

/** Every record that a handout can contain. Notes and check-ins are not among them. */
export interface ClientPlans {
    goals: HandoutGoal[];
    wrapPlan: WrapPlan | null;
    wrapEntries: WrapEntry[];
    copingTools: CopingTool[];
    resources: Resource[];
}

/** Lines with blank text are omitted. */
function createRecordBlock(heading: string, lines: HandoutLine[]): HandoutBlock {
    return { headingLevel: 3, heading, lines: lines.filter((line) => line.text.trim() !== '') };
}

function createPlanBlock(planKind: PlanKind, lines: HandoutLine[] = []): HandoutBlock {
    return { headingLevel: 2, heading: PLAN_KIND_LABELS[planKind], lines };
}

function createDateLine(label: string, date: string | null): HandoutLine {
    return { label, text: date ? formatFullDate(date) : '' };
}

function createStepLine({ text, done, dueDate }: ActionStep): HandoutLine {
    return {
        marker: done ? 'checked' : 'unchecked',
        text: dueDate && !done ? `${text} (due ${formatFullDate(dueDate)})` : text,
    };
}

function createGoalBlock({ steps, ...goal }: HandoutGoal): HandoutBlock {
    return createRecordBlock(goal.title, [
        {
            text: joinDetails([
                GOAL_STATUS_LABELS[goal.status],
                steps.length > 0 && formatGoalProgress(steps),
            ]),
        },
        { label: SMART_FIELD_LABELS.specific, text: goal.specific },
        { label: SMART_FIELD_LABELS.measurable, text: goal.measurable },
        { label: SMART_FIELD_LABELS.achievable, text: goal.achievable },
        { label: SMART_FIELD_LABELS.relevant, text: goal.relevant },
        createDateLine('Target date', goal.targetDate),
        ...steps.map(createStepLine),
    ]);
}

function createGoalBlocks({ goals }: ClientPlans): HandoutBlock[] {
    return [createPlanBlock('goals'), ...goals.map(createGoalBlock)];
}

function createWrapBlocks({ wrapPlan, wrapEntries }: ClientPlans): HandoutBlock[] {
    const versionText = wrapPlan && formatWrapVersion(wrapPlan);
    const sectionBlocks = WRAP_SECTIONS.map((section) =>
        createRecordBlock(
            WRAP_SECTION_LABELS[section],
            filterEntriesBySection(wrapEntries, section).map((entry) => ({
                marker: 'bullet',
                text: entry.text,
            })),
        ),
    );
    return [
        createPlanBlock('wrap', [{ text: joinDetails(['Wellness Recovery Action Plan', versionText]) }]),
        ...sectionBlocks.filter((block) => block.lines.length > 0),
        createRecordBlock('Help right now (United States)', [
            { marker: 'bullet', text: 'In a crisis, call or text 988.' },
            { marker: 'bullet', text: 'In an emergency, call 911.' },
        ]),
    ];
}

function createCopingToolBlocks({ copingTools }: ClientPlans): HandoutBlock[] {
    const toolBlocks = copingTools.map((tool) =>
        createRecordBlock(tool.name, [
            { text: joinDetails([COPING_CATEGORY_LABELS[tool.category], tool.favorite && 'Favorite']) },
            { text: tool.howTo },
        ]),
    );
    return [createPlanBlock('copingTools'), ...toolBlocks];
}

function createResourceBlocks({ resources }: ClientPlans): HandoutBlock[] {
    const resourceBlocks = sortResources(resources).map((resource) =>
        createRecordBlock(resource.provider, [
            {
                text: joinDetails([
                    NEED_AREA_LABELS[resource.needArea],
                    RESOURCE_STATUS_LABELS[resource.status],
                ]),
            },
            { label: 'Contact', text: resource.contact },
            { label: 'Next step', text: resource.nextStep },
            createDateLine('Follow up', resource.status === 'closed' ? null : resource.followUpDate),
        ]),
    );
    return [createPlanBlock('resources'), ...resourceBlocks];
}

const BLOCK_FACTORIES: Record<PlanKind, (plans: ClientPlans) => HandoutBlock[]> = {
    goals: createGoalBlocks,
    wrap: createWrapBlocks,
    copingTools: createCopingToolBlocks,
    resources: createResourceBlocks,
};

export function countPlanRecords(plans: ClientPlans, planKind: PlanKind): number {
    return plans[PLAN_RECORD_TYPES[planKind]].length;
}

interface HandoutOptions {
    displayName: string;
    planKinds: PlanKind[];
    today: string;
}

/** Plans appear in the order of PLAN_KINDS, whatever the order of planKinds. */
export function createHandout(
    plans: ClientPlans,
    { displayName, planKinds, today }: HandoutOptions,
): Handout {
    return [
        {
            headingLevel: 1,
            heading: displayName,
            lines: [{ text: `My plan as of ${formatFullDate(today)}` }],
        },
        ...PLAN_KINDS.filter((planKind) => planKinds.includes(planKind)).flatMap((planKind) =>
            BLOCK_FACTORIES[planKind](plans),
        ),
    ];
}
