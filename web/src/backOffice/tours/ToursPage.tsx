import { mdiPlus } from '@mdi/js';
import { type TourCard, useFeatureCommunityTourMutation } from '@spokeway/core/api/generated';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { joinFacts } from '@spokeway/core/format/joinFacts';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getFiguresLine } from '@spokeway/core/tours/tourTexts';
import { PUBLIC_KINDS } from '@spokeway/core/tours/useTourSearch';
import { useTranslation } from 'react-i18next';

import { getTourPath } from '../../app/links';
import { ButtonLink } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Switch } from '../../components/common/Switch';
import { useBanner } from '../../hooks/useBanner';
import { ItemList, ItemRow, ListTools } from '../components/ItemList';
import { SECTION_ICONS } from '../components/SectionTabs';
import { Tag } from '../components/Tag';
import { TourThumbnail } from '../components/Thumbnails';
import { useListFilters } from '../components/useListFilters';
import { getItemPath } from '../paths';

export function ToursPage() {
  const { t } = useTranslation();
  const { view: kind, setView, searchText, setSearchText, q } = useListFilters(PUBLIC_KINDS);
  const source = usePagedList('listEditorTours', { kind, q });

  return (
    <Page
      title={t('backOffice.tours.title')}
      subtitle={t('backOffice.tours.subtitle')}
      actions={
        <ButtonLink icon={mdiPlus} to={`${getItemPath('tours')}?view=${kind}`}>
          {t('backOffice.tours.add')}
        </ButtonLink>
      }
    >
      <ListTools>
        <SegmentedControl
          label={t('backOffice.list.filter')}
          options={PUBLIC_KINDS.map(value => ({
            value,
            label: t(`backOffice.tours.kinds.${value}`),
          }))}
          value={kind}
          onChange={setView}
        />
        <SearchField
          label={t('backOffice.tours.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </ListTools>
      <ItemList
        source={source}
        isFiltered={q !== ''}
        empty={{
          icon: SECTION_ICONS.tours,
          title: t('backOffice.tours.empty'),
          message: t(
            `backOffice.tours.${kind === 'community' ? 'emptyCommunityMessage' : 'emptyMessage'}`,
          ),
        }}
        renderItem={tour => <TourRow tour={tour} />}
      />
    </Page>
  );
}

function TourRow({ tour }: { tour: TourCard }) {
  const formatters = useFormatters();
  const content = {
    title: tour.title,
    subtitle: joinFacts([getFiguresLine(formatters, tour), tour.city, tour.ownerName]),
    leading: <TourThumbnail tour={tour} />,
  };

  return tour.kind === 'community' ? (
    <ItemRow to={getTourPath(tour.id)} {...content}>
      <FeatureSwitch tour={tour} />
    </ItemRow>
  ) : (
    <ItemRow to={getItemPath('tours', tour.id)} {...content}>
      {tour.isFeatured && <Tag name="featured" />}
      <Tag name={tour.status === 'published' ? 'published' : 'draft'} />
    </ItemRow>
  );
}

function FeatureSwitch({ tour: { id: tourId, version, isFeatured } }: { tour: TourCard }) {
  const { t } = useTranslation();
  const { showErrorBanner } = useBanner();
  const [featureTour] = useFeatureCommunityTourMutation();

  return (
    <Switch
      label={t('backOffice.form.featured')}
      isOn={isFeatured}
      onChange={isOn =>
        featureTour({ tourId, featuredChoice: { version, isFeatured: isOn } })
          .unwrap()
          .catch(showErrorBanner)
      }
    />
  );
}
