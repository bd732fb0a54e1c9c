module.exports = {
  sourceLocale: 'uk',
  locales: ['uk'],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/generated/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/generated/**'],
    },
  ],
};
