import { mdiPlus } from '@mdi/js';
import { usePagedList } from '@spokeway/core/api/usePagedList';
import { getPlaceLine, getPlaceName } from '@spokeway/core/places/placeTexts';
import { useTranslation } from 'react-i18next';

import { ButtonLink } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ItemList, ItemRow, ListTools } from '../components/ItemList';
import { SECTION_ICONS } from '../components/SectionTabs';
import { Tag } from '../components/Tag';
import { SightThumbnail } from '../components/Thumbnails';
import { useListFilters } from '../components/useListFilters';
import { getItemPath } from '../paths';

const SELECTIONS = ['all', 'featured', 'hidden'] as const;

export function SightsPage() {
  const { t } = useTranslation();
  const { view: selection, setView, searchText, setSearchText, q } = useListFilters(SELECTIONS);
  const source = usePagedList('listEditorSights', { selection, q });
  const options = SELECTIONS.map(value => ({
    value,
    label: value === 'all' ? t('backOffice.list.all') : t(`backOffice.tags.${value}`),
  }));

  return (
    <Page
      title={t('backOffice.sections.sights')}
      subtitle={t('backOffice.sights.subtitle')}
      actions={
        <ButtonLink icon={mdiPlus} to={getItemPath('sights')}>
          {t('backOffice.sights.add')}
        </ButtonLink>
      }
    >
      <ListTools>
        <SegmentedControl
          label={t('backOffice.list.filter')}
          options={options}
          value={selection}
          onChange={setView}
        />
        <SearchField
          label={t('backOffice.sights.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </ListTools>
      <ItemList
        source={source}
        isFiltered={q !== '' || selection !== 'all'}
        empty={{
          icon: SECTION_ICONS.sights,
          title: t('backOffice.sights.empty'),
          message: t('backOffice.sights.emptyMessage'),
        }}
        renderItem={sight => (
          <ItemRow
            to={getItemPath('sights', sight.id)}
            title={getPlaceName(t, sight)}
            subtitle={getPlaceLine(t, sight, sight.city)}
            leading={<SightThumbnail sight={sight} />}
          >
            {sight.isFeatured && <Tag name="featured" />}
            {sight.isHidden && <Tag name="hidden" />}
          </ItemRow>
        )}
      />
    </Page>
  );
}
