import type { ReactTestInstance } from 'react-test-renderer';

/**
 * Returns the function that tells whether the element of `query` has rendered since this call.
 * Each render gives a host element a new props object.
 */
export function trackRenders(query: () => ReactTestInstance): () => boolean {
  const { props } = query();
  return () => query().props !== props;
}
