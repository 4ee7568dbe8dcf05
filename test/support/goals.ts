import { createFakeDependencies } from '../fakes/dependencies';
import { insertTestActionStep, insertTestClient, insertTestGoal } from '../fixtures/records';
import { pressButton } from './interactions';
import { openClient } from './renderApp';

/** Stores one goal with the given overrides and steps, or no goal for null, and opens the goal list. */
export async function openGoalList(goal = {}, steps = []) {
    const dependencies = createFakeDependencies();
    insertTestClient(dependencies.database);
    if (goal) {
        insertTestGoal(dependencies.database, goal);
    }
    steps.forEach((step) => insertTestActionStep(dependencies.database, step));
    await openClient(dependencies, 'Goals');
    return dependencies;
}

/** openGoalList, then the goal's editor or, for null, a new goal's. */
export async function openGoalEditor(goal = {}, steps = []) {
    const dependencies = await openGoalList(goal, steps);
    await pressButton(goal ? /^Get my state ID/ : 'Add Goal');
    return dependencies;
}

export function getOnlyGoal(database) {
    return database.getFirstSync('SELECT * FROM goals', []);
}

export function listStepRows(database) {
    return database.getAllSync('SELECT * FROM actionSteps ORDER BY sortOrder', []);
}
