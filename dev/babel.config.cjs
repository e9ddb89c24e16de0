module.exports = require('@periyol/mobile/babel.config');
