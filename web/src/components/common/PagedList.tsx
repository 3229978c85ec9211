import { getErrorText } from '@spokeway/core/format/getErrorText';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Row } from './Stack';

export interface ListSource<Item> {
  items: Item[] | undefined;
  error?: unknown;
  refetch(): unknown;
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
}

interface PagedListProps<Item> {
  source: ListSource<Item>;
  skeleton: ReactNode;
  emptyState: ReactNode;
  children(items: Item[]): ReactNode;
}

/** A list with its loading, empty and error states, and a button for its next page. */
export function PagedList<Item>({ source, skeleton, emptyState, children }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { items, error, hasNextPage } = source;
  const [isLoading, startLoading] = useTransition();
  const loadMore = () =>
    startLoading(async () => {
      await (items && hasNextPage ? source.fetchNextPage?.() : source.refetch());
    });

  if (error && !items?.length) {
    return <ErrorState error={error} isRetrying={isLoading} onRetry={loadMore} />;
  }
  if (!items?.length) {
    return items ? emptyState : skeleton;
  }
  return (
    <>
      {children(items)}
      {!!error && (
        <Notice action={hasNextPage ? undefined : { label: t('common.retry'), onPress: loadMore }}>
          {getErrorText(t, error)}
        </Notice>
      )}
      {hasNextPage && (
        <Row justify="center">
          <Button variant="tonal" isLoading={isLoading} onClick={loadMore}>
            {t('webBrowsing.showMore')}
          </Button>
        </Row>
      )}
    </>
  );
}
