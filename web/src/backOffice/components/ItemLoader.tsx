import { skipToken } from '@reduxjs/toolkit/query';
import type { ApiError } from '@spokeway/core/api/apiError';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { ButtonLink } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { SkeletonList } from '../../components/common/Skeleton';
import { getSectionPath, NEW_ITEM_ID, type Section } from '../paths';
import { SECTION_ICONS } from './SectionTabs';
import { Workspace } from './Workspace';

const NOT_FOUND_STATUS = 404;

/** A form copies its item once, so it must not start from a cached one. */
export const FRESH_ITEM_OPTIONS = { refetchOnMountOrArgChange: true };

/** The id in the URL, or `skipToken` on the page of a new item. */
export function useItemId(): string | typeof skipToken {
  const { itemId = NEW_ITEM_ID } = useParams();
  return itemId === NEW_ITEM_ID ? skipToken : itemId;
}

interface ItemLoaderProps<Item> {
  section: Exclude<Section, 'reports'>;
  query: { currentData?: Item; error?: unknown; isFetching: boolean; refetch(): unknown };
  /** Receives undefined on the page of a new item. */
  children(item: Item | undefined): ReactNode;
}

/** Renders a form once its item has loaded, and keeps it through later refetches. */
export function ItemLoader<Item>({ section, query, children }: ItemLoaderProps<Item>) {
  const { t } = useTranslation();
  const itemId = useItemId();
  const { currentData, error, isFetching, refetch } = query;
  const [loadedId, setLoadedId] = useState<string>();
  if (itemId !== skipToken && itemId !== loadedId && currentData && !isFetching) {
    setLoadedId(itemId);
  }

  if (itemId === skipToken) {
    return children(undefined);
  }
  if (itemId === loadedId && currentData) {
    return <Fragment key={itemId}>{children(currentData)}</Fragment>;
  }
  if ((error as ApiError | undefined)?.status === NOT_FOUND_STATUS) {
    return (
      <EmptyState heading="h1" icon={SECTION_ICONS[section]} title={getErrorText(t, error)}>
        <ButtonLink to={getSectionPath(section)}>{t('common.back')}</ButtonLink>
      </EmptyState>
    );
  }
  return (
    <Workspace
      title={t(`backOffice.${section}.edit`)}
      backPath={getSectionPath(section)}
      map={null}
    >
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={5} />
      )}
    </Workspace>
  );
}
