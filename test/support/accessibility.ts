import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function isControl({ type, props }) {
    // A Pressable's host view carries onClick. A view that is not accessible only forwards touches.
    return type === 'TextInput' || (props.onClick !== undefined && props.accessible !== false);
}

function getVisibleText(node): string {
    if (typeof node === 'string') {
        return node;
    }
    return node.props['aria-hidden']
        ? ''
        : (node.children.map(getVisibleText).find((text) => text.trim() !== '') ?? '');
}

function getFirstWord(text: string) {
    return /[\p{L}\p{N}]+/u.exec(text)?.[0].toLowerCase();
}

function describeFault(node): string | null {
    const { props } = node;
    const role = props.role ?? props.accessibilityRole ?? (node.type === 'TextInput' ? 'textbox' : undefined);
    const name = props['aria-label'] ?? props.accessibilityLabel;
    const visibleText = node.type === 'TextInput' ? '' : getVisibleText(node);
    if (!role || !name) {
        return `role "${role}", name "${name}", text "${visibleText}"`;
    }
    if (
        ['checkbox', 'radio', 'switch'].includes(role) &&
        (props['aria-checked'] ?? props.accessibilityState?.checked) === undefined
    ) {
        return `${role} "${name}" has no checked state`;
    }
    const firstWord = getFirstWord(visibleText);
    return firstWord && getFirstWord(name) !== firstWord
        ? `name "${name}" does not begin with "${visibleText}"`
        : null;
}

/** Describes each reachable control that lacks a role, a state, or a name that begins with its visible text. */
export function findInaccessibleControls(): string[] {
    const controls = screen.UNSAFE_root.findAll(
        (node) => typeof node.type === 'string' && isControl(node),
    ).filter((node) => !isHiddenFromAccessibility(node));
    if (controls.length === 0) {
        throw new Error('The screen has no reachable control');
    }
    return controls.map(describeFault).filter(Boolean);
}
