import { mdiPencilOutline, mdiStarOutline } from '@mdi/js';
import { useRequireSignIn } from '@spokeway/core/account/useRequireSignIn';
import { getErrorCode } from '@spokeway/core/api/apiError';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useRecentExperiences } from '@spokeway/core/tours/useExperiences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { PagedList } from '../common/PagedList';
import { SkeletonList } from '../common/Skeleton';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { ExperienceCard } from './ExperienceCard';
import { ExperienceDialog } from './ExperienceDialog';

/** The newest experiences of a tour. "Show more" replaces them with the paged list of all. */
export function ExperienceSection({ tourId }: { tourId: string }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const [isWriting, setIsWriting] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const { experiences, ownExperience, hasMore, error, refetch } = useRecentExperiences(tourId);
  const fullList = usePagedList('listExperiences', showsAll ? { tourId } : null);
  const recentList = {
    items: experiences,
    error: error ?? fullList.error,
    refetch,
    hasNextPage: hasMore,
    fetchNextPage: () => (showsAll ? fullList.refetch() : setShowsAll(true)),
  };

  // The stored copy of a private tour stays open after the session has expired.
  if (getErrorCode(error) === 'tour_not_found') {
    return null;
  }
  return (
    <Stack as="section" gap="md">
      <Row justify="space-between">
        <h2>{t('tours.experiences.title')}</h2>
        {experiences && (
          <Button
            variant="text"
            icon={ownExperience ? mdiPencilOutline : mdiStarOutline}
            onClick={() => requireSignIn('community', () => setIsWriting(true))}
          >
            {t(ownExperience ? 'tours.experiences.edit' : 'tours.experiences.add')}
          </Button>
        )}
      </Row>
      <PagedList
        source={fullList.items ? fullList : recentList}
        skeleton={<SkeletonList rowCount={1} rowHeight={96} />}
        emptyState={<Text isMuted>{t('tours.experiences.emptyMessage')}</Text>}
      >
        {items => (
          <Stack as="ul" gap="md">
            {items.map(experience => (
              <ExperienceCard key={experience.id} experience={experience} />
            ))}
          </Stack>
        )}
      </PagedList>
      {isWriting && <ExperienceDialog tourId={tourId} onClose={() => setIsWriting(false)} />}
    </Stack>
  );
}
