import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

/** The ref of a tab's list. A press on the tab, while it is selected, scrolls the list to its top. */
export function useTabListRef<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return listRef;
}
