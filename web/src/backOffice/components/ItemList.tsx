import { mdiMagnify } from '@mdi/js';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../components/common/EmptyState';
import { RowContent } from '../../components/common/ListRow';
import { type ListSource, PagedList } from '../../components/common/PagedList';
import { SkeletonList } from '../../components/common/Skeleton';
import { Row } from '../../components/common/Stack';
import styles from './ItemList.module.css';

interface ItemListProps<Item> {
  source: ListSource<Item>;
  empty: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;
  /** Whether an empty list is the result of a search or a filter. */
  isFiltered?: boolean;
  renderItem(item: Item): ReactNode;
}

/** A list with its loading, empty, no-match and error states. */
export function ItemList<Item extends { id: string }>(props: ItemListProps<Item>) {
  const { source, empty, isFiltered, renderItem } = props;
  const { t } = useTranslation();
  const noMatch = {
    icon: mdiMagnify,
    title: t('backOffice.list.noMatch'),
    message: t('backOffice.list.noMatchMessage'),
  };

  return (
    <PagedList
      source={source}
      skeleton={<SkeletonList rowCount={6} />}
      emptyState={<EmptyState {...(isFiltered ? noMatch : empty)} />}
    >
      {items => (
        <ul className={styles.list}>
          {items.map(item => (
            <li key={item.id}>{renderItem(item)}</li>
          ))}
        </ul>
      )}
    </PagedList>
  );
}

interface ItemRowProps extends ComponentProps<typeof RowContent>, PropsWithChildren {
  to?: string;
}

/** `children` are the row's tags and controls. */
export function ItemRow({ to, children, ...content }: ItemRowProps) {
  return (
    <div className={styles.row}>
      {to ? (
        <Link to={to} className={styles.main}>
          <RowContent {...content} />
        </Link>
      ) : (
        <div className={styles.main}>
          <RowContent {...content} />
        </div>
      )}
      <Row>{children}</Row>
    </div>
  );
}

/** The search field and the filter above a list. */
export function ListTools({ children }: PropsWithChildren) {
  return <div className={styles.tools}>{children}</div>;
}
