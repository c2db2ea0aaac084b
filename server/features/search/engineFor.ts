import type { Context } from '#server/context';
import type { SearchEngine } from './engine';

/** Only the engine in use is loaded. */
export async function engineFor(context: Context): Promise<SearchEngine> {
  const { bonsaiUrl } = context.settings;
  return bonsaiUrl
    ? (await import('#server/features/search/opensearch/OpenSearchEngine')).OpenSearchEngine.open(context, bonsaiUrl)
    : new (await import('#server/features/search/embedded/EmbeddedEngine')).EmbeddedEngine(context);
}
