/** Metro resolves an imported asset to its id in the asset registry. */
declare module '*.png' {
    const assetId: number;
    export default assetId;
}

declare module '*.mp4' {
    const assetId: number;
    export default assetId;
}

declare module '*.m4a' {
    const assetId: number;
    export default assetId;
}
