const { version } = require('../../package.json');

module.exports = { name: 'Kerblight', slug: 'kerblight-preview', version, platforms: ['web'] };
