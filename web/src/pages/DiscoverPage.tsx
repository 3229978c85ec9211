import { mdiCompassOutline } from '@mdi/js';
import { FEED_CATEGORIES } from '@spokeway/core/tours/feedRows';
import { useFeed } from '@spokeway/core/tours/useFeed';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { ChoiceChips } from '../components/common/ChoiceChips';
import { EmptyState } from '../components/common/EmptyState';
import { CardListSkeleton } from '../components/common/LinkCard';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Page } from '../components/common/Page';
import { PagedList } from '../components/common/PagedList';
import { FeedCards, FeedOverview } from '../components/tours/FeedOverview';
import { useUrlFilters } from '../hooks/useUrlFilters';

export default function DiscoverPage() {
  const { t } = useTranslation();
  const { getChoice, updateFilters } = useUrlFilters<'category'>();
  const category = getChoice('category', FEED_CATEGORIES);
  const source = useFeed(category);

  const skeleton = category ? (
    <CardListSkeleton layout={category === 'sight' ? 'smallTile' : 'tile'} />
  ) : (
    <>
      <CardListSkeleton layout="lead" count={1} />
      <CardListSkeleton layout="smallTile" />
    </>
  );
  const emptyState = (
    <EmptyState
      icon={mdiCompassOutline}
      title={t('tours.discover.empty')}
      message={t('tours.discover.emptyMessage')}
    >
      <Button onClick={() => source.refetch()}>{t('common.retry')}</Button>
    </EmptyState>
  );

  return (
    <Page title={t('common.tabs.discover')} subtitle={t('webBrowsing.discoverSubtitle')}>
      <ChoiceChips
        label={t('webBrowsing.category')}
        options={[undefined, ...FEED_CATEGORIES].map(value => ({
          value,
          label: t(`tours.discover.category.${value ?? 'all'}`),
        }))}
        value={category}
        onChange={value => updateFilters({ category: value })}
      />
      {source.items && <OfflineNotice />}
      <PagedList {...{ source, skeleton, emptyState }}>
        {rows => (category ? <FeedCards rows={rows} /> : <FeedOverview rows={rows} />)}
      </PagedList>
    </Page>
  );
}
