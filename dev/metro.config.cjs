const { createMetroConfig } = require('@periyol/mobile/scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname);
