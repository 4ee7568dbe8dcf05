/** Replaces the libraries that need a native runtime. The project's own modules are never mocked. */
import 'react-native-gesture-handler/jestSetup';
import { loadSqlJs } from '../fakes/sqlJsDatabase';
import './mediaMocks';
import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

jest.mock('react-native-safe-area-context', () => ({
    ...require('react-native-safe-area-context/jest/mock').default,
    SafeAreaListener: ({ children }) => children,
}));

// Metro compiles global.css. Without it, Uniwind has no themes and no variables.
jest.mock('uniwind', () => {
    const colorsByCount = new Map();
    return {
        ...jest.requireActual('uniwind'),
        Uniwind: { setTheme: jest.fn(), updateInsets: jest.fn() },
        useCSSVariable(names) {
            if (!Array.isArray(names)) {
                return '#808080';
            }
            colorsByCount.set(names.length, colorsByCount.get(names.length) ?? names.map(() => '#808080'));
            return colorsByCount.get(names.length);
        },
    };
});

// The test renderer has no layout, so FlashList is given a 400 by 900 viewport and rows 50 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

setTimeZone(DEFAULT_TIME_ZONE);
beforeAll(loadSqlJs);
// Reanimated's useScrollOffset needs a native tag, which the preset's ScrollView lacks.
beforeEach(() => {
    require('react-native').ScrollView.prototype.getScrollableNode = () => 1;
});
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
