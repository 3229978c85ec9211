import { mdiPlus } from '@mdi/js';
import { useListEditorNodesQuery } from '@spokeway/core/api/generated';
import { useNetworkMapContent } from '@spokeway/core/backOffice/useNetworkMapContent';
import { filterNodes } from '@spokeway/core/backOffice/useNodeForm';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { ButtonLink } from '../../components/common/Button';
import { SearchField } from '../../components/common/SearchField';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { NodeBadge } from '../../components/route/NodeBadge';
import { EditorMap } from '../components/EditorMap';
import { ItemList, ItemRow } from '../components/ItemList';
import { SECTION_ICONS } from '../components/SectionTabs';
import { Tag } from '../components/Tag';
import { useListFilters } from '../components/useListFilters';
import { Workspace } from '../components/Workspace';
import { getItemPath } from '../paths';

const VIEWS = ['all', 'edited', 'hidden'] as const;

export function NodesPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const content = useNetworkMapContent();

  return (
    <Workspace
      title={t('backOffice.nodes.title')}
      action={
        <ButtonLink icon={mdiPlus} to={getItemPath('nodes')}>
          {t('backOffice.nodes.add')}
        </ButtonLink>
      }
      map={
        <EditorMap
          content={content}
          onPress={(_position, feature) =>
            feature?.kind === 'node' && navigate(getItemPath('nodes', feature.id))
          }
        />
      }
    >
      <NodeList />
    </Workspace>
  );
}

function NodeList() {
  const { t } = useTranslation();
  const { view, setView, searchText, setSearchText } = useListFilters(VIEWS);
  const { data, error, refetch } = useListEditorNodesQuery();
  const items =
    data &&
    filterNodes(data.items, searchText).filter(
      node => ({ all: true, edited: node.isEdited, hidden: node.isHidden })[view],
    );
  const options = VIEWS.map(value => ({
    value,
    label: value === 'all' ? t('backOffice.list.all') : t(`backOffice.tags.${value}`),
  }));

  return (
    <>
      <SegmentedControl
        label={t('backOffice.list.filter')}
        options={options}
        value={view}
        onChange={setView}
      />
      <SearchField
        label={t('backOffice.nodes.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <ItemList
        source={{ items, error, refetch }}
        isFiltered={data && data.items.length > 0}
        empty={{
          icon: SECTION_ICONS.nodes,
          title: t('backOffice.nodes.empty'),
          message: t('backOffice.nodes.emptyMessage'),
        }}
        renderItem={({ id, number, city, isHidden, isEdited }) => (
          <ItemRow
            to={getItemPath('nodes', id)}
            title={city ?? t('common.node', { number })}
            leading={<NodeBadge number={number} />}
          >
            {isEdited && <Tag name={isHidden ? 'hidden' : 'edited'} />}
          </ItemRow>
        )}
      />
    </>
  );
}
