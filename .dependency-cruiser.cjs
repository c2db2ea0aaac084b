const rule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('imports-resolve', {}, { couldNotResolve: true }),
    rule(
      'pages-keep-to-themselves',
      { path: '^src/pages/([^/]+)/' },
      { path: '^src/pages/', pathNot: '^src/pages/$1/' },
    ),
    rule('components-know-no-page', { path: '^src/components/' }, { path: '^src/pages/' }),
    rule('utils-know-no-ui', { path: '^src/utils/' }, { path: '^src/(pages|components)/' }),
    rule('rules-import-only-zod', { path: '^src/utils/rules/' }, { pathNot: '^(src/utils/rules/|node_modules/zod/)' }),
    rule('app-knows-no-server', { path: '^(src/|App)' }, { path: '^server/' }),
    rule('server-takes-only-rules', { path: '^server/' }, { path: '^(src/|App)', pathNot: '^src/utils/rules/' }),
    rule(
      'server-needs-no-dev-package',
      { path: '^server/' },
      { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    ),
    rule('src-has-three-folders', {}, { path: '^src/', pathNot: '^src/(components/|pages/[^/]+/|utils/[^/]+/)' }),
  ],
  options: {
    exclude: '\\.test\\.|/testing/|\\.d\\.ts$',
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
