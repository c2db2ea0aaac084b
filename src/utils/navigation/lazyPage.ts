import { type ComponentType, createElement, lazy, type ReactNode, useState } from 'react';
import { downloaded } from './downloaded';

export interface LazyPage {
  title: string;
  /** The navigator gives it its props. */
  Page: ComponentType;
  load: () => Promise<unknown>;
}

/** A screen whose code a browser fetches when it is first shown, or on `load`. */
export function lazyPage<Name extends string>(
  title: string,
  name: Name,
  importFile: () => Promise<Record<NoInfer<Name>, (props: never) => ReactNode>>,
): LazyPage {
  let loaded: ComponentType | undefined;
  async function load(): Promise<{ default: ComponentType }> {
    loaded = (await downloaded(importFile()))[name] as ComponentType;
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
