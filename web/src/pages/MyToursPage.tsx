import { mdiBike, mdiHeartOutline } from '@mdi/js';
import {
  openSignInPrompt,
  selectCachedUser,
  selectIsSessionExpired,
} from '@spokeway/core/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { TOUR_COLLECTIONS, type TourCollection } from '@spokeway/core/tours/savedToursSlice';
import { useMyTours } from '@spokeway/core/tours/useMyTours';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '../account/SignedOutState';
import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { CardListSkeleton } from '../components/common/LinkCard';
import { Notice } from '../components/common/Notice';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Page } from '../components/common/Page';
import { PagedList } from '../components/common/PagedList';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { TourCards } from '../components/tours/TourCards';
import { useIsOnline } from '../hooks/useIsOnline';
import { useUrlFilters } from '../hooks/useUrlFilters';

export default function MyToursPage() {
  const { t } = useTranslation();
  const hasUser = useAppSelector(selectCachedUser) !== null;
  const { getChoice, updateFilters } = useUrlFilters<'collection'>();
  const collection = getChoice('collection', TOUR_COLLECTIONS) ?? 'own';

  const segments = hasUser && (
    <SegmentedControl
      label={t('tours.mine.title')}
      options={TOUR_COLLECTIONS.map(value => ({
        value,
        label: t(`tours.mine.collection.${value}`),
      }))}
      value={collection}
      onChange={value => updateFilters({ collection: value })}
    />
  );

  return (
    <Page title={t('tours.mine.title')} subtitle={t('tours.mine.subtitle')} actions={segments}>
      {hasUser ? (
        <CollectionList collection={collection} />
      ) : (
        <SignedOutState
          title={t('tours.mine.signedOut')}
          message={t('tours.mine.signedOutMessage')}
        />
      )}
    </Page>
  );
}

function CollectionList({ collection }: { collection: TourCollection }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { source, isServerDown } = useMyTours(collection, useIsOnline());
  const signIn = {
    label: t('account.signIn'),
    onPress: () => dispatch(openSignInPrompt('default')),
  };

  const emptyState =
    collection === 'own' ? (
      <EmptyState
        icon={mdiBike}
        title={t('tours.mine.empty.own')}
        message={t('tours.mine.emptyMessage.own')}
      >
        <ButtonLink to={PATHS.planner}>{t('tours.planTour')}</ButtonLink>
      </EmptyState>
    ) : (
      <EmptyState
        icon={mdiHeartOutline}
        title={t('tours.mine.empty.favorites')}
        message={t('webBrowsing.noFavoritesMessage')}
      >
        <ButtonLink to={PATHS.tours}>{t('tours.browseTours')}</ButtonLink>
      </EmptyState>
    );

  return (
    <>
      {isSessionExpired && <Notice action={signIn}>{t('account.sessionExpired')}</Notice>}
      {isServerDown && <Notice>{t('tours.mine.storedNotice')}</Notice>}
      {source.items && <OfflineNotice />}
      <PagedList
        source={source}
        skeleton={<CardListSkeleton layout="tile" count={3} />}
        emptyState={emptyState}
      >
        {tours => <TourCards tours={tours} showsKind />}
      </PagedList>
    </>
  );
}
