/** Joins the classes that are present. It does not resolve conflicts: pass one class per property. */
export function joinClassNames(...classNames: (string | false | undefined)[]): string {
    return classNames.filter(Boolean).join(' ');
}
