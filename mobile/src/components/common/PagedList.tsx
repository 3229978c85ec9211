import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { SPACING } from '@spokeway/core/design/dimensions';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/theme';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { SkeletonList } from './SkeletonList';

/** The state of a list that loads page by page. A list of one page omits the last two fields. */
export interface PagedListSource<Item> {
  /** Undefined until the first page has arrived. */
  items: readonly Item[] | undefined;
  error?: unknown;
  /** Loads the list again. A failure resolves the promise with its `error`. */
  refetch(): Promise<{ error?: unknown } | void>;
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  source: PagedListSource<Item>;
  /** Shown when the list has loaded and holds no item. */
  emptyState: ReactElement;
  /** A further button of the error state. */
  errorAction?: ReactElement;
}

/** A list with pull to refresh, and loading, empty and error states. */
export function PagedList<Item>({
  source,
  emptyState,
  errorAction,
  ...listProps
}: PagedListProps<Item>) {
  const { items, error, hasNextPage, fetchNextPage } = source;
  const { colors } = useTheme();
  const { showErrorBanner } = useBanner();
  const paddingBottom = SPACING.lg + useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    const result = await source.refetch();
    setIsRefreshing(false);
    // The list keeps its items, and the notice at its end is out of view after a pull.
    if (result?.error && items) {
      showErrorBanner(result.error);
    }
  }

  const pendingState = error ? (
    <ErrorState error={error} isRetrying={isRefreshing} onRetry={refreshList}>
      {errorAction}
    </ErrorState>
  ) : (
    <SkeletonList />
  );

  return (
    <FlashList
      data={items}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListEmptyComponent={items ? emptyState : pendingState}
      ListFooterComponent={items?.length ? <ListFooter source={source} /> : null}
      onEndReached={hasNextPage && !error ? fetchNextPage : undefined}
      refreshControl={
        <RefreshControl
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
          tintColor={colors.accent}
          refreshing={isRefreshing}
          onRefresh={refreshList}
        />
      }
      {...listProps}
    />
  );
}

function ListFooter({ source }: { source: PagedListSource<unknown> }) {
  const { t } = useTranslation();
  const { error, hasNextPage, fetchNextPage, refetch } = source;

  if (error) {
    const onPress = () => (hasNextPage ? fetchNextPage?.() : refetch());
    const action = { label: t('common.retry'), onPress };
    return <Notice message={getErrorText(t, error)} action={action} style={styles.footer} />;
  }
  return hasNextPage ? (
    <View style={styles.footer}>
      <SkeletonList rowCount={1} />
    </View>
  ) : null;
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  separator: { height: SPACING.md },
  footer: { marginTop: SPACING.md },
});
