const lastTasks = new WeakMap<object, Promise<unknown>>();

/** Starts task once every earlier task for the same resource has settled. */
export function runSerially<Result>(resource: object, task: () => Promise<Result>): Promise<Result> {
    const result = (lastTasks.get(resource) ?? Promise.resolve()).then(task, task);
    lastTasks.set(resource, result);
    return result;
}
