module.exports = require('@legal-rights/mobile/lingui.config');
