/** Fails when a phone bundle holds preview code, test code or react-native-web. */
import assert from 'node:assert/strict';
import { exportPhoneBundles } from './phoneBundles';

const FORBIDDEN_SOURCE = /^\/(dev|test|e2e)\/|\/node_modules\/(react-native-web|sql\.js)\//;

for (const { platform, byteCount, sourcePaths } of exportPhoneBundles()) {
    assert.ok(sourcePaths.includes('/app/App.tsx'), `The ${platform} source map does not list /app/App.tsx`);
    assert.deepEqual(
        sourcePaths.filter((sourcePath) => FORBIDDEN_SOURCE.test(sourcePath)),
        [],
        `The ${platform} bundle holds forbidden sources`,
    );
    console.log(
        `${platform}: ${sourcePaths.length} modules, ${(byteCount / 1e6).toFixed(2)} MB, no preview or test code`,
    );
}
