import { createElement, lazy, useState, type ComponentType, type ReactNode } from 'react';
import { loadPageText } from '#src/utils/text/appLanguage';
import type { PagePart } from '#src/utils/text/parts';
import type { Phrase } from '#src/utils/text/phrase';
import { downloaded } from './downloaded';

export interface LazyPage {
  title: Phrase;
  /** The navigator gives it its props. */
  Page: ComponentType;
  load: () => Promise<unknown>;
}

/** A screen whose code and sentences a browser fetches when it is first shown, or on `load`. */
export function lazyPage<Name extends string>(
  title: Phrase,
  text: PagePart,
  name: Name,
  importFile: () => Promise<Record<NoInfer<Name>, (props: never) => ReactNode>>,
): LazyPage {
  let loaded: ComponentType | undefined;
  async function load(): Promise<{ default: ComponentType }> {
    const [file] = await downloaded(Promise.all([importFile(), loadPageText(text)]));
    loaded = (file as Record<string, unknown>)[name] as ComponentType;
    return { default: loaded };
  }
  const awaited = lazy(load);

  function Page(props: object): ReactNode {
    // `lazy` shows the spinner even for code that has arrived. The choice is kept, since a change would lose the state.
    const [component] = useState(() => loaded ?? awaited);
    return createElement(component, props);
  }
  return { title, Page, load };
}
