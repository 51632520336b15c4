import { useLayoutEffect, useRef, type RefObject } from 'react';

/** For work that ends later: the value as of the last render, or undefined once the component is gone. */
export function useLatest<T>(value: T): RefObject<T | undefined> {
  const latest = useRef<T | undefined>(value);
  useLayoutEffect(() => {
    latest.current = value;
    return () => {
      latest.current = undefined;
    };
  });
  return latest;
}
