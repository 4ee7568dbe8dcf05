/** Shared by the app's and the preview's Metro configuration. Paths are relative to the project root. */
module.exports = {
    cssEntryFile: './global.css',
    dtsFile: './uniwind-types.d.ts',
    extraThemes: ['light-contrast', 'dark-contrast'],
};
