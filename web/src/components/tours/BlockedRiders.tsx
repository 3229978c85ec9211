import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useTourRequests } from '@spokeway/core/tours/useTourRequests';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { Card } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SkeletonList } from '../common/Skeleton';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** A card of the account page. The user must be signed in. */
export function BlockedRiders() {
  const { t } = useTranslation();
  const { unblockUser } = useTourRequests(useBanner());

  return (
    <Card title={t('tours.moderation.blockedRiders')}>
      <PagedList
        source={usePagedList('listBlockedUsers', {})}
        skeleton={<SkeletonList rowCount={1} rowHeight={24} />}
        emptyState={<Text isMuted>{t('tours.moderation.emptyMessage')}</Text>}
      >
        {users =>
          users.map(user => (
            <Row key={user.id} role="group" aria-label={user.displayName} justify="space-between">
              <Text isStrong>{user.displayName}</Text>
              <Button variant="text" onClick={() => unblockUser(user)}>
                {t('tours.moderation.unblock')}
              </Button>
            </Row>
          ))
        }
      </PagedList>
    </Card>
  );
}
