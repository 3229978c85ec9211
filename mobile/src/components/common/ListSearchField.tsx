import { useSearchQuery } from '@spokeway/core/hooks/useSearchQuery';
import { useEffect, useEffectEvent, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SearchField } from './SearchField';

interface ListSearchFieldProps {
  placeholder: string;
  /** A change to the empty string clears the field. */
  query: string;
  onQueryChange(query: string): void;
  style?: StyleProp<ViewStyle>;
}

/** Holds the typed text and reports it after a pause, so that a keystroke renders no list. */
export function ListSearchField({ query, onQueryChange, ...fieldProps }: ListSearchFieldProps) {
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const typedQuery = useSearchQuery(text);
  const reportQuery = useEffectEvent(onQueryChange);

  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query === '') {
      setText('');
    }
  }
  useEffect(() => reportQuery(typedQuery), [typedQuery]);

  return <SearchField value={text} onChangeText={setText} {...fieldProps} />;
}
