const TEST_FILES = '(\\.(test|spec)\\.tsx?$|(^|/)test/)';
const CONFIGURATION_FILES = '\\.config\\.[jt]s$';

function forbidImports(name, comment, fromPath, toPath, exceptPath = []) {
  return {
    name,
    comment,
    severity: 'error',
    from: { path: fromPath, pathNot: [TEST_FILES, CONFIGURATION_FILES] },
    to: { path: toPath, ...(exceptPath.length > 0 && { pathNot: exceptPath }) },
  };
}

export default {
  forbidden: [
    forbidImports(
      'production-without-stand-ins',
      'Entry points pass stand-ins in.',
      '^(apps|packages)/',
      ['^(dev|evaluation)/', TEST_FILES],
      ['node_modules/'],
    ),
    forbidImports('dev-without-tests', 'Tests depend on dev, not the reverse.', '^dev/', TEST_FILES, [
      'node_modules/',
    ]),
    forbidImports(
      'packages-without-apps',
      'Apps depend on packages, not the reverse.',
      '^packages/',
      '^apps/',
    ),
    forbidImports('independent-apps', 'Apps share code through packages.', '^apps/([^/]+)/', '^apps/', [
      '^apps/$1/',
    ]),
    forbidImports(
      'contracts-layer',
      'Contracts are the lowest layer.',
      '^packages/contracts/',
      '^packages/(content|legislation)/',
    ),
    forbidImports(
      'clients-without-legislation',
      'Parsing and search run on the server.',
      '^(apps/(mobile|admin)|packages/content/src)/',
      '^packages/legislation/',
    ),
    forbidImports(
      'packages-without-frameworks',
      'Packages are independent of HTTP, storage and UI.',
      '^packages/',
      'node_modules/(hono|@hono|prisma|@prisma|pg|react|react-native)/',
    ),
    {
      name: 'no-runtime-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|\\.expo|android|ios|migrations)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
    skipAnalysisNotInRules: true,
  },
};
