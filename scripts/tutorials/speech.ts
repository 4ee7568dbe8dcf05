import { execFileSync } from 'node:child_process';

const VOICE = 'cmu_us_slt_arctic_hts';

/** Festival spells out words in capitals and guesses at names, so these are replaced before synthesis. */
const PHONETIC_SPELLINGS = {
    WRAP: 'rap',
    SMART: 'smart',
    DAP: 'dap',
    SOAP: 'soap',
    Evenstep: 'even step',
};

export interface Speech {
    path: string;
    durationSeconds: number;
}

/** Writes text as speech to the WAV file at path. */
export function synthesizeSpeech(text: string, path: string): Speech {
    const input = Object.entries(PHONETIC_SPELLINGS).reduce(
        (result, [word, spelling]) => result.replaceAll(word, spelling),
        text.replaceAll('’', "'"),
    );
    execFileSync('text2wave', ['-eval', `(voice_${VOICE})`, '-o', path], { input });
    const duration = execFileSync(
        'ffprobe',
        ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0', path],
        { encoding: 'utf8' },
    );
    return { path, durationSeconds: Number(duration) };
}
