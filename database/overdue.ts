/** The overdue rules, as SQL conditions that take the named parameter $today. They are NULL without a date. */
export const STEP_IS_OVERDUE = '(actionSteps.done = 0 AND actionSteps.dueDate < $today)';
export const RESOURCE_IS_OVERDUE = "(resources.status <> 'closed' AND resources.followUpDate < $today)";
