import type { ReactNode } from 'react';

/** What every way of building shows around its own part. */
export interface Frame {
  props: { title: string; intro: string; actions: ReactNode; footer: ReactNode };
  top: ReactNode;
}
