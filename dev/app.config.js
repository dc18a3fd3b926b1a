const path = require('node:path');
const { getConfig } = require('expo/config');

module.exports = getConfig(path.join(__dirname, '../mobile'), { isPublicConfig: true }).exp;
