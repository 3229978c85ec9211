import { SPACING } from '@spokeway/core/design/dimensions';
import { FEED_CATEGORIES, type FeedCategory, type FeedRow } from '@spokeway/core/tours/feedRows';
import { useFeed } from '@spokeway/core/tours/useFeed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { Chip } from '../components/common/Chip';
import { ChipRow } from '../components/common/ChipRow';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { FeaturedTourSkeleton } from '../components/tours/FeaturedTourCard';
import { FeedRowView } from '../components/tours/FeedRowView';
import { MyToursButton, OfflineToursNotice } from '../components/tours/OfflineToursNotice';
import { useTabListRef } from '../hooks/useTabListRef';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<FeedCategory>();
  const source = useFeed(category);
  const listRef = useTabListRef<FeedRow>();
  const showsFeaturedSkeleton = !source.items && !source.error && category !== 'sight';

  return (
    <Screen title={t('common.tabs.discover')} isScrollable={false}>
      <ChipRow>
        {[undefined, ...FEED_CATEGORIES].map(value => (
          <Chip
            key={value ?? 'all'}
            label={t(`tours.discover.category.${value ?? 'all'}`)}
            isSelected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={category}
        ref={listRef}
        source={source}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        renderItem={({ item }) => <FeedRowView row={item} />}
        ListHeaderComponent={
          showsFeaturedSkeleton ? (
            <FeaturedTourSkeleton style={styles.header} />
          ) : (
            source.items && <OfflineToursNotice />
          )
        }
        errorAction={<MyToursButton />}
        emptyState={
          <EmptyState title={t('tours.discover.empty')} message={t('tours.discover.emptyMessage')}>
            <Button label={t('common.retry')} onPress={source.refetch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md } });
