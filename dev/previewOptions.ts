const DATASETS = ['empty', 'sample', 'large'] as const;
const LARGE_CLIENT_COUNT = 400;

type Dataset = (typeof DATASETS)[number];

export interface PreviewOptions {
    /** When set, the stored records are replaced by this dataset. */
    dataset: Dataset | undefined;
    /** The size and random seed of the large dataset. */
    clientCount: number;
    seed: number;
    fontScale: number;
    isHighContrast: boolean;
    arePermissionsDenied: boolean;
}

/** Reads the URL's parameters and removes `dataset` from it, so that a reload keeps later changes. */
export function consumePreviewOptions(): PreviewOptions {
    const url = new URL(window.location.href);
    const { searchParams } = url;
    const fontScale = Number(searchParams.get('fontScale'));
    const options = {
        dataset: DATASETS.find((dataset) => dataset === searchParams.get('dataset')),
        clientCount: Number(searchParams.get('clientCount') ?? LARGE_CLIENT_COUNT),
        seed: Number(searchParams.get('seed') ?? 1),
        fontScale: fontScale > 0 ? fontScale : 1,
        isHighContrast: searchParams.get('contrast') === 'high',
        arePermissionsDenied: searchParams.get('permissions') === 'denied',
    };
    searchParams.delete('dataset');
    window.history.replaceState(null, '', url);
    return options;
}
