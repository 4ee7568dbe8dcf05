import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '..', '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

/** Runs `expo prebuild` on a temporary copy before the file's tests. It needs no platform SDK and no network. */
export function setUpNativeProject(platform: 'android' | 'ios') {
    let directory: string;

    beforeAll(() => {
        directory = mkdtempSync(join(tmpdir(), 'evenstep-prebuild-'));
        PREBUILD_INPUTS.forEach((name) =>
            cpSync(join(PROJECT_ROOT, name), join(directory, name), { recursive: true }),
        );
        symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
        execFileSync(
            process.execPath,
            [
                require.resolve('expo/bin/cli'),
                'prebuild',
                '--no-install',
                `--platform=${platform}`,
                '--template=./node_modules/expo/template.tgz',
            ],
            {
                cwd: directory,
                stdio: 'pipe',
                env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
            },
        );
    });

    afterAll(() => rmSync(directory, { recursive: true }));

    return {
        readFile: (path: string) => readFileSync(join(directory, platform, path), 'utf8'),
        listFiles: (path: string) => readdirSync(join(directory, platform, path)),
    };
}
