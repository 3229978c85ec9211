import { useState } from 'react';
import { NavigationType, useLocation, useNavigationType, useSearchParams } from 'react-router';

/** A page's filters, kept in the URL's query. A change replaces the current history entry. */
export function useUrlFilters<Name extends string>() {
  const { key } = useLocation();
  const navigationType = useNavigationType();
  const [urlParams, setUrlParams] = useSearchParams();
  // The router updates asynchronously, so an input that it controlled would lose keystrokes.
  const [{ params, locationKey }, setState] = useState({ params: urlParams, locationKey: key });
  if (key !== locationKey) {
    const isOwnChange = navigationType === NavigationType.Replace;
    setState({ params: isOwnChange ? params : urlParams, locationKey: key });
  }

  /** An empty or undefined value removes its filter. */
  function updateFilters(changes: Partial<Record<Name, string>>): void {
    const entries = Object.entries({ ...Object.fromEntries(params), ...changes });
    const nextParams = new URLSearchParams(entries.filter(([, value]) => value));
    setState({ params: nextParams, locationKey: key });
    setUrlParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return {
    getText: (name: Name) => params.get(name) ?? '',
    /** A value that is not among `choices` counts as absent. */
    getChoice: <Choice extends string>(name: Name, choices: readonly Choice[]) =>
      choices.find(choice => choice === params.get(name)),
    updateFilters,
  };
}
