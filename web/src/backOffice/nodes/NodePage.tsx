import { type EditorNode, useListEditorNodesQuery } from '@spokeway/core/api/generated';
import { useNetworkMapContent } from '@spokeway/core/backOffice/useNetworkMapContent';
import {
  createNodeNumberRule,
  parseNodeNumber,
  useNodeForm,
} from '@spokeway/core/backOffice/useNodeForm';
import type { MapContent } from '@spokeway/core/map/mapViewProps';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common/Notice';
import { EditorMap } from '../components/EditorMap';
import { FormSwitch, FormText, PositionGroup } from '../components/fields';
import { FormWorkspace } from '../components/FormWorkspace';
import { FRESH_ITEM_OPTIONS, ItemLoader, useItemId } from '../components/ItemLoader';
import { getSectionPath } from '../paths';

const NOT_FOUND_ERROR = { status: 404, code: 'node_not_found' };

export function NodePage() {
  const nodeId = useItemId();
  const { data, error, isFetching, refetch } = useListEditorNodesQuery(
    undefined,
    FRESH_ITEM_OPTIONS,
  );
  const currentData = data?.items.find(({ id }) => id === nodeId);
  const query = {
    currentData,
    isFetching,
    refetch,
    error: error ?? (data && !currentData && NOT_FOUND_ERROR),
  };

  return (
    <ItemLoader section="nodes" query={query}>
      {node => <NodeForm node={node} />}
    </ItemLoader>
  );
}

function NodeForm({ node }: { node: EditorNode | undefined }) {
  const { t } = useTranslation();
  const form = useNodeForm(node);
  const { control, position } = form;
  const nodeNumber = parseNodeNumber(useWatch({ control, name: 'number' })) ?? node?.number ?? null;
  const network = useNetworkMapContent(node?.id);
  const content = useMemo<MapContent>(
    () => ({
      ...network,
      selection: position.value,
      waypoints: position.value ? [{ ...position.value, role: 'start', nodeNumber }] : [],
    }),
    [network, position.value, nodeNumber],
  );

  return (
    <FormWorkspace
      title={t(node ? 'backOffice.nodes.edit' : 'backOffice.nodes.add')}
      listPath={getSectionPath('nodes')}
      form={form}
      map={
        <EditorMap
          focus={node}
          content={content}
          onPlace={position.onChange}
          onWaypointMove={(_index, target) => position.onChange(target)}
        />
      }
    >
      <PositionGroup field={position} />
      <FormText
        control={control}
        name="number"
        inputMode="numeric"
        label={t('backOffice.nodes.number')}
        validate={createNodeNumberRule(t)}
      />
      {node && <FormSwitch control={control} name="isHidden" label={t('backOffice.form.hidden')} />}
      <Notice tone="info">{t('backOffice.nodes.effect')}</Notice>
    </FormWorkspace>
  );
}
