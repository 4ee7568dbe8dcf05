import { Dimensions } from 'react-native';

const TEXT_SIZE_NAMES = ['xs', 'sm', 'base', 'lg', '2xl', '3xl'];

/** Scales the text size variables, and reports the phone frame's size and fontScale through Dimensions. */
export function simulatePhone(frame: HTMLElement, fontScale: number): void {
    const pageStyle = getComputedStyle(document.documentElement);
    for (const name of TEXT_SIZE_NAMES) {
        const variable = `--text-${name}`;
        frame.style.setProperty(
            variable,
            `${parseFloat(pageStyle.getPropertyValue(variable)) * fontScale}px`,
        );
    }

    // react-native-web refuses Dimensions.set in a browser, and measures the window again on each resize.
    function reportFrame(): void {
        Object.assign(Dimensions.get('window'), {
            width: frame.clientWidth,
            height: frame.clientHeight,
            fontScale,
        });
    }
    reportFrame();
    Dimensions.addEventListener('change', reportFrame);
}
