import type { Context } from '../../context';
import type { SearchEngine } from './engine';

/** Only the engine in use is loaded. */
export async function engineFor(context: Context): Promise<SearchEngine> {
  const { bonsaiUrl } = context.settings;
  return bonsaiUrl
    ? (await import('./opensearch/OpenSearchEngine.js')).OpenSearchEngine.open(context, bonsaiUrl)
    : new (await import('./embedded/EmbeddedEngine.js')).EmbeddedEngine(context);
}
