import { useNavigation } from '@react-navigation/native';
import {
  openSignInPrompt,
  selectCachedUser,
  selectIsSessionExpired,
} from '@spokeway/core/account/accountSlice';
import { SPACING } from '@spokeway/core/design/dimensions';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { TOUR_COLLECTIONS, type TourCollection } from '@spokeway/core/tours/savedToursSlice';
import { useMyTours } from '@spokeway/core/tours/useMyTours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Notice } from '../components/common/Notice';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TourRowCard } from '../components/tours/TourRowCard';
import { useIsOnline } from '../hooks/useIsOnline';

export function MyToursScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUser = useAppSelector(selectCachedUser) !== null;
  const [collection, setCollection] = useState<TourCollection>('own');
  const signIn = () => dispatch(openSignInPrompt('default'));

  if (!hasUser) {
    return (
      <Screen title={t('tours.mine.title')}>
        <EmptyState title={t('tours.mine.signedOut')} message={t('tours.mine.signedOutMessage')}>
          <Button label={t('account.signIn')} onPress={signIn} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('tours.mine.title')} isScrollable={false}>
      <View style={styles.segments}>
        <SegmentedControl<TourCollection>
          label={t('tours.mine.title')}
          options={TOUR_COLLECTIONS.map(value => ({
            value,
            label: t(`tours.mine.collection.${value}`),
          }))}
          value={collection}
          onChange={setCollection}
        />
      </View>
      <CollectionList key={collection} collection={collection} onSignIn={signIn} />
    </Screen>
  );
}

function CollectionList(props: { collection: TourCollection; onSignIn(): void }) {
  const { collection, onSignIn } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { source, isServerDown } = useMyTours(collection, useIsOnline());
  const isOwn = collection === 'own';
  const openTab = () =>
    navigation.navigate('Tabs', { screen: isOwn ? 'Planner' : 'Tours' }, { pop: true });

  const notice = isSessionExpired ? (
    <Notice
      message={t('account.sessionExpired')}
      action={{ label: t('account.signIn'), onPress: onSignIn }}
      style={styles.notice}
    />
  ) : isServerDown ? (
    <Notice message={t('tours.mine.storedNotice')} style={styles.notice} />
  ) : (
    source.items && <OfflineNotice style={styles.notice} />
  );

  return (
    <PagedList
      source={source}
      keyExtractor={tour => tour.id}
      renderItem={({ item }) => <TourRowCard tour={item} showsKind />}
      ListHeaderComponent={notice}
      emptyState={
        <EmptyState
          icon={isOwn ? undefined : 'heart-outline'}
          title={t(`tours.mine.empty.${collection}`)}
          message={t(`tours.mine.emptyMessage.${collection}`)}
        >
          <Button label={t(isOwn ? 'tours.planTour' : 'tours.browseTours')} onPress={openTab} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  notice: { marginBottom: SPACING.md },
});
