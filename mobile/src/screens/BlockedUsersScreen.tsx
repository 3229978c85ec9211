import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { useBlocking } from '../components/tours/useBlocking';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const source = usePagedList('listBlockedUsers', {});
  const { unblockUser } = useBlocking();
  const unblockLabel = t('tours.moderation.unblock');

  return (
    <Screen title={t('tours.moderation.blockedRiders')} isScrollable={false}>
      <PagedList
        source={source}
        keyExtractor={user => user.id}
        renderItem={({ item: user }) => (
          <Card>
            <ListRow
              icon="account-outline"
              title={user.displayName}
              trailing={
                <Button variant="text" label={unblockLabel} onPress={() => unblockUser(user)} />
              }
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title={t('tours.moderation.empty')}
            message={t('tours.moderation.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
