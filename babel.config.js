// Metro and ESLint look for Babel's settings at the workspace root.
module.exports = require('./mobile/babel.config');
