/** Runs in the page, so it can use nothing from outside its own body. */
export function findLayoutFaults(): string[] {
    const TOLERANCE = 1.5;
    const MIN_TARGET_SIZE = 48;
    const scope =
        [...document.querySelectorAll('#root [role=dialog]')].at(-1) ?? document.querySelector('#root');
    const elements = [...scope.querySelectorAll<HTMLElement>('*')].filter(
        (element) =>
            element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
            !element.closest('svg, select'),
    );
    const describe = (element: Element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
    const isScrollable = (element: Element) => getComputedStyle(element).overflowY === 'auto';
    const listAncestors = (element: Element): Element[] =>
        element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];

    const texts = elements
        .filter(
            (element) =>
                element.matches('[dir]') &&
                element.textContent.trim() !== '' &&
                !element.parentElement.closest('[dir=auto]'),
        )
        .map((element) => ({
            element,
            box: element.getBoundingClientRect(),
            scroller: listAncestors(element).find(isScrollable),
        }));
    const faults: string[] = [];

    for (const element of elements) {
        const { overflowX } = getComputedStyle(element);
        if (
            overflowX !== 'visible' &&
            element.textContent !== '' &&
            !element.matches('input') &&
            element.scrollWidth > element.clientWidth + TOLERANCE
        ) {
            faults.push(`${describe(element)} is clipped or scrolls sideways`);
        }
        const { width, height } = element.getBoundingClientRect();
        const isOwnControl =
            element.matches('button, input, textarea, [role=radio], [role=checkbox], [role=switch]') &&
            !/back$/.test(element.ariaLabel ?? '');
        if (
            isOwnControl &&
            !element.closest('[aria-hidden=true]') &&
            Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE
        ) {
            faults.push(`${describe(element)} is a ${Math.round(width)} by ${Math.round(height)} target`);
        }
    }

    texts.forEach(({ element, box, scroller }, index) => {
        const container = (
            element.parentElement.closest('button, [role=radio], [role=checkbox], [role=switch]') ?? scope
        ).getBoundingClientRect();
        if (box.left < container.left - TOLERANCE || box.right > container.right + TOLERANCE) {
            faults.push(`${describe(element)} leaves its container`);
        }
        if (
            element.scrollWidth > element.clientWidth + TOLERANCE ||
            element.scrollHeight > element.clientHeight * 1.25
        ) {
            faults.push(`${describe(element)} does not fit its own box`);
        }
        // Texts outside a scrolling view, such as a toast or the floating button, overlap it by design.
        for (const other of scroller
            ? texts.slice(index + 1).filter((text) => text.scroller === scroller)
            : []) {
            const overlapWidth = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
            const overlapHeight = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
            if (overlapWidth > TOLERANCE && overlapHeight > TOLERANCE) {
                faults.push(`${describe(element)} overlaps ${describe(other.element)}`);
            }
        }
    });
    return faults;
}
