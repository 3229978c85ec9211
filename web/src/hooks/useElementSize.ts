import { type RefCallback, useCallback, useState } from 'react';

const EMPTY_SIZE = { width: 0, height: 0 };

/** Returns a ref callback and the size of its element, which is empty while there is none. */
export function useElementSize() {
  const [size, setSize] = useState(EMPTY_SIZE);
  const observeElement = useCallback((element: HTMLElement) => {
    const observer = new ResizeObserver(() =>
      setSize({ width: element.offsetWidth, height: element.offsetHeight }),
    );
    observer.observe(element);
    return () => {
      observer.disconnect();
      setSize(EMPTY_SIZE);
    };
  }, []);
  return [observeElement as RefCallback<HTMLElement>, size] as const;
}
