import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { useTour } from '@spokeway/core/tours/useTour';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { ExperienceCard } from '../components/tours/ExperienceCard';
import { useExperienceMenu } from '../components/tours/useExperienceMenu';
import type { RootStackParamList } from '../navigation/paramLists';

export function TourExperiencesScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'TourExperiences'>) {
  const { t } = useTranslation();
  const { tourId } = route.params;
  const { tour } = useTour(tourId);
  const source = usePagedList('listExperiences', { tourId });
  const { openMenu, menu } = useExperienceMenu();

  return (
    <Screen title={t('tours.experiences.title')} overline={tour?.title} isScrollable={false}>
      <PagedList
        source={source}
        keyExtractor={experience => experience.id}
        renderItem={({ item }) => <ExperienceCard experience={item} onOpenMenu={openMenu} />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t('tours.experiences.empty')}
            message={t('tours.experiences.emptyMessage')}
          />
        }
      />
      {menu}
    </Screen>
  );
}
