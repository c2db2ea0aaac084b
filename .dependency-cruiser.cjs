const rule = (name, from, to) => ({ name, severity: 'error', from, to });

// A feature uses only the floors below its own.
const FLOORS = [
  ['catalogue', 'places'],
  ['members'],
  ['notifications', 'photos'],
  ['ads'],
  ['offers', 'reports', 'search'],
  ['wishlist'],
  ['blocks', 'conversations', 'ratings', 'selling'],
  ['handovers', 'moderation', 'profiles'],
  ['curation', 'pages', 'prices', 'privacy', 'swaps'],
];
const SHARED = '^src/utils/(rules|text)/';

const features = names => `^server/features/(${names.join('|')})/`;
const floorRules = FLOORS.flatMap((names, floor) =>
  names.map(name =>
    rule(
      `${name}-uses-lower-floors`,
      { path: features([name]) },
      {
        path: '^server/',
        pathNot: [features([name, ...FLOORS.slice(0, floor).flat()]), '^server/(infra/|context|settings)'],
      },
    ),
  ),
);

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true }),
    rule('imports-resolve', {}, { couldNotResolve: true, pathNot: '^virtual:' }),
    rule(
      'pages-keep-to-themselves',
      { path: '^src/pages/([^/]+)/' },
      { path: '^src/pages/', pathNot: '^src/pages/$1/' },
    ),
    rule('components-know-no-page', { path: '^src/components/' }, { path: '^src/pages/' }),
    rule('utils-know-no-ui', { path: '^src/utils/' }, { path: '^src/(pages|components)/' }),
    rule(
      'rules-import-no-platform',
      { path: SHARED },
      { pathNot: [SHARED, '^node_modules/(zod|punycode|unicode-segmenter|i18next|intl-pluralrules)/', '^virtual:'] },
    ),
    rule('app-knows-no-server', { path: '^(src/|App)' }, { path: '^server/' }),
    rule('server-takes-only-rules', { path: '^server/' }, { path: '^(src/|App)', pathNot: SHARED }),
    rule('server-speaks-no-one-language', { path: ['^server/', SHARED] }, { path: '^src/utils/text/appLanguage' }),
    rule(
      'server-needs-no-dev-package',
      { path: '^server/' },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    ),
    ...floorRules,
    rule(
      'only-changeAd-sets-off',
      { pathNot: '^server/features/selling/changeAd' },
      { path: '^server/features/selling/setOff' },
    ),
    rule('features-have-a-floor', {}, { path: '^server/features/', pathNot: features(FLOORS.flat()) }),
    rule(
      'infra-knows-no-feature',
      { path: '^server/infra/' },
      { path: '^server/', pathNot: '^server/(infra/|context|settings)' },
    ),
    rule(
      'infra-knows-no-marketplace-rule',
      { path: '^server/infra/' },
      {
        path: '^src/',
        pathNot: '^src/utils/(text/|rules/core/(fields|paging|text|time))',
        dependencyTypesNot: ['type-only'],
      },
    ),
    {
      ...rule('server-folders-form-no-cycle', { path: '^server/(features|infra)/' }, { circular: true }),
      scope: 'folder',
    },
    rule('src-has-three-folders-of-folders', {}, { path: '^src/', pathNot: '^src/(components|pages|utils)/[^/]+/' }),
    rule('rules-have-a-topic', {}, { path: '^src/utils/rules/[^/]+$' }),
  ],
  options: {
    exclude: '\\.test\\.|/testing/|\\.d\\.ts$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/aliases.cjs' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
