import { type ReactNode, useLayoutEffect } from 'react';
import { holdFirstView } from '#src/utils/device/servedPage';
import { Spinner } from './Spinner';

/** Stands for a whole screen. Where the server has written a first view of it, that stays instead. */
export function PageSpinner(): ReactNode {
  useLayoutEffect(() => holdFirstView(), []);
  return <Spinner />;
}
