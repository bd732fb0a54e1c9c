module.exports = require('@legal-rights/mobile/babel.config');
