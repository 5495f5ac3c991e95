const { version } = require('../client/package.json');

module.exports = {
  name: 'Nearmark',
  slug: 'nearmark-preview',
  version,
  platforms: ['web'],
  web: { favicon: '../client/assets/icon.png' },
};
