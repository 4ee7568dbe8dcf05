import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';

export interface PhoneBundle {
    platform: string;
    byteCount: number;
    /** Relative to the project root, with a leading slash. */
    sourcePaths: string[];
}

function findBundleFile(platform: string, extension: string): string {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
    if (!fileName) {
        throw new Error(`${directory} has no file with extension ${extension}`);
    }
    return path.join(directory, fileName);
}

/** Builds the release bundles as Hermes bytecode. It needs no platform SDK. */
export function exportPhoneBundles(): PhoneBundle[] {
    const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    execFileSync(
        'npx',
        ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
        {
            env: { ...process.env, EXPO_OFFLINE: '1' },
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
    return PLATFORMS.map((platform) => {
        const sourceMap = JSON.parse(readFileSync(findBundleFile(platform, '.map'), 'utf8')) as {
            sources: string[];
        };
        return {
            platform,
            byteCount: statSync(findBundleFile(platform, '.hbc')).size,
            sourcePaths: sourceMap.sources,
        };
    });
}
