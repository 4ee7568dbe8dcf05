const { version } = require('../package.json');

module.exports = {
    name: 'Evenstep',
    slug: 'evenstep-preview',
    version,
    platforms: ['web'],
    web: { favicon: require.resolve('../assets/mark.png') },
};
