const DATASETS = ['empty', 'sample', 'large'] as const;
export type Dataset = (typeof DATASETS)[number];

export interface PreviewOptions {
    /** When set, the stored records are replaced by this dataset. */
    dataset: Dataset | undefined;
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
        fontScale: fontScale > 0 ? fontScale : 1,
        isHighContrast: searchParams.get('contrast') === 'high',
        arePermissionsDenied: searchParams.get('permissions') === 'denied',
    };
    searchParams.delete('dataset');
    window.history.replaceState(null, '', url);
    return options;
}
