import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import type { FrameFile } from './renderFrames';
import { FRAME_RATE, SPEECH_DELAY_SECONDS, type TimedStep } from './timeline';

function runFfmpeg(options: string[][], durationSeconds: number, outputPath: string): void {
    execFileSync('ffmpeg', [
        ...['-v', 'error', '-y'],
        ...options.flat(),
        ...['-t', String(durationSeconds), '-movflags', '+faststart', '-fflags', '+bitexact'],
        outputPath,
    ]);
}

/** Writes a silent H.264 video with a key frame at the start of each step, where the player seeks to. */
export function encodeVideo(
    frameFiles: FrameFile[],
    steps: TimedStep[],
    durationSeconds: number,
    outputPath: string,
): void {
    const listPath = `${outputPath}.txt`;
    // The concat demuxer ignores the duration of the last entry, so that entry is repeated.
    const entries = [...frameFiles, ...frameFiles.slice(-1)].map(
        (frame) => `file '${frame.path}'\nduration ${frame.durationSeconds}\n`,
    );
    writeFileSync(listPath, entries.join(''));
    runFfmpeg(
        [
            ['-f', 'concat', '-safe', '0', '-i', listPath],
            ['-vf', `scale=out_color_matrix=bt709,format=yuv420p,fps=${FRAME_RATE}`],
            ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
            ['-c:v', 'libx264', '-level', '4.0', '-crf', '27'],
            ['-force_key_frames', steps.map((step) => step.startSeconds).join(',')],
        ],
        durationSeconds,
        outputPath,
    );
}

/** Writes a mono AAC track as long as the video, with each step's speech at that step's start. */
export function encodeDescriptionTrack(
    steps: TimedStep[],
    durationSeconds: number,
    outputPath: string,
): void {
    const delayFilters = steps.map(
        (step, index) =>
            `[${index}]adelay=${Math.round((step.startSeconds + SPEECH_DELAY_SECONDS) * 1000)}[step${index}]`,
    );
    const mixInputs = steps.map((_, index) => `[step${index}]`).join('');
    const mixFilter = `${mixInputs}amix=inputs=${steps.length}:normalize=0,loudnorm=I=-16,aresample=32000,apad`;
    runFfmpeg(
        [
            ...steps.map((step) => ['-i', step.speech.path]),
            ['-filter_complex', [...delayFilters, mixFilter].join(';')],
            ['-c:a', 'aac', '-b:a', '48k'],
        ],
        durationSeconds,
        outputPath,
    );
}
