// Compiles a few files as they would be with a new field in the ad form, and looks at which of them object.
import path from 'node:path';
import ts from 'typescript';

const ROOT = path.join(__dirname, '../..');
const FILES = {
  form: 'src/utils/drafts/adForm.ts',
  merge: 'src/utils/drafts/draftMerge.ts',
  stored: 'src/utils/storage/storedDrafts.ts',
  export: 'server/features/privacy/export/tradeSections.ts',
  search: 'server/features/search/adKeys.ts',
  embedded: 'server/features/search/embedded/AdColumns.ts',
  openSearch: 'server/features/search/opensearch/adsIndex.ts',
};
const options = {
  strict: true,
  noEmit: true,
  skipLibCheck: true,
  module: ts.ModuleKind.Preserve,
  target: ts.ScriptTarget.ES2023,
  types: [],
};
const parsed = new Map();

/** Each edit puts text after a mark in a file. */
function objectors(edits: Record<string, [mark: string, added: string]>) {
  const host = ts.createCompilerHost(options);
  const read = host.getSourceFile;
  host.getSourceFile = (file, version) => {
    const edit = edits[path.relative(ROOT, file)];
    if (edit) return ts.createSourceFile(file, host.readFile(file)!.replace(edit[0], edit.join(' ')), version);
    return parsed.get(file) ?? parsed.set(file, read(file, version)).get(file);
  };
  const files = Object.entries(FILES).map(([name, file]) => [name, path.join(ROOT, file)]);
  const program = ts.createProgram(
    files.map(([, file]) => file),
    options,
    host,
  );
  const objects = file =>
    program
      .getSemanticDiagnostics(program.getSourceFile(file))
      .some(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, '').includes('hasSticker'));
  return files.flatMap(([name, file]) => (objects(file) ? [name] : []));
}

const IN_THE_FORM = {
  'src/utils/rules/ad/adInput.ts': ['const condition = z.object({', 'hasSticker: z.boolean().optional(),'],
};

test('a new field fails to compile until drafts, the export and search know it', () => {
  expect(objectors(IN_THE_FORM)).toEqual(['form', 'export', 'search']);
});

test('and then until the merge, the stored drafts and both search engines do', () => {
  const edits = {
    ...IN_THE_FORM,
    'src/utils/drafts/drafts.ts': ['export interface AdForm {', 'hasSticker: boolean;'],
    [FILES.search]: ['export interface KeyOfField {', "hasSticker: 'hasSticker';"],
  };
  expect(objectors(edits)).toEqual(['form', 'merge', 'stored', 'export', 'embedded', 'openSearch']);
});
