import { mdiUndo } from '@mdi/js';
import {
  type EditorClosure,
  useDeleteClosureMutation,
  useGetEditorClosureQuery,
} from '@spokeway/core/api/generated';
import {
  type ClosureStretch,
  createPeriodRules,
  MAX_NOTE_LENGTH,
  useClosureForm,
} from '@spokeway/core/backOffice/useClosureForm';
import { useClosuresMapContent } from '@spokeway/core/backOffice/useClosuresMapContent';
import { createTextRule } from '@spokeway/core/backOffice/useEditorForm';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { getBoundingBox } from '@spokeway/core/geometry/position';
import type { MapContent, MapWaypoint } from '@spokeway/core/map/mapViewProps';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Spinner } from '../../components/common/Spinner';
import { Row } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { EditorMap } from '../components/EditorMap';
import { FieldGroup, FormText } from '../components/fields';
import { FormWorkspace } from '../components/FormWorkspace';
import { FRESH_ITEM_OPTIONS, ItemLoader, useItemId } from '../components/ItemLoader';
import { getSectionPath } from '../paths';

export function ClosurePage() {
  const query = useGetEditorClosureQuery(useItemId(), FRESH_ITEM_OPTIONS);
  return (
    <ItemLoader section="closures" query={query}>
      {closure => <ClosureForm closure={closure} />}
    </ItemLoader>
  );
}

function ClosureForm({ closure }: { closure: EditorClosure | undefined }) {
  const { t } = useTranslation();
  const form = useClosureForm(closure);
  const { control, stretch } = form;
  const [deleteClosure] = useDeleteClosureMutation();
  const periodRules = createPeriodRules(t);

  return (
    <FormWorkspace
      title={t(closure ? 'backOffice.closures.edit' : 'backOffice.closures.add')}
      listPath={getSectionPath('closures')}
      form={form}
      deletion={
        closure && {
          title: t('backOffice.closures.deleteTitle'),
          message: t('backOffice.closures.deleteMessage'),
          run: () => deleteClosure(closure.id).unwrap(),
        }
      }
      map={<StretchMap closure={closure} stretch={stretch} />}
    >
      {closure?.isUnmatched && <Notice>{t('backOffice.closures.unmatchedMessage')}</Notice>}
      <StretchGroup stretch={stretch} />
      {(['startsAt', 'endsAt'] as const).map(name => (
        <FormText
          key={name}
          type="datetime-local"
          control={control}
          name={name}
          label={t(`backOffice.closures.${name}`)}
          validate={periodRules[name]}
        />
      ))}
      <FormText
        isMultiline
        control={control}
        name="note"
        label={t('backOffice.closures.note')}
        hint={t('backOffice.closures.noteHint')}
        validate={createTextRule(t, MAX_NOTE_LENGTH, { isRequired: true })}
      />
    </FormWorkspace>
  );
}

function StretchGroup({ stretch }: { stretch: ClosureStretch }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  return (
    <FieldGroup
      label={t('backOffice.closures.stretch')}
      hint={t('backOffice.closures.stretchHint')}
      error={stretch.error}
    >
      <Row aria-live="polite">
        {stretch.isTracing && <Spinner />}
        {stretch.line && (
          <Text>
            {t('backOffice.closures.length', { distance: formatDistance(stretch.line.lengthM) })}
          </Text>
        )}
      </Row>
      <Row>
        <Button
          variant="tonal"
          icon={mdiUndo}
          disabled={stretch.points.length === 0}
          onClick={stretch.removeLastPoint}
        >
          {t('backOffice.closures.removePoint')}
        </Button>
      </Row>
    </FieldGroup>
  );
}

function getPointRole(index: number, pointCount: number): MapWaypoint['role'] {
  if (index === 0) {
    return 'start';
  }
  return index === pointCount - 1 ? 'destination' : 'stop';
}

function StretchMap({ closure, stretch }: { closure?: EditorClosure; stretch: ClosureStretch }) {
  const { points, line } = stretch;
  const others = useClosuresMapContent(closure?.id);
  const content = useMemo<MapContent>(
    () => ({
      ...others,
      closureLines: [...(others.closureLines ?? []), ...(line ? [line.coordinates] : [])],
      waypoints: points.map((point, index) => ({
        ...point,
        role: getPointRole(index, points.length),
        nodeNumber: null,
      })),
    }),
    [others, line, points],
  );

  return (
    <EditorMap
      focus={closure && getBoundingBox(closure.coordinates)}
      content={content}
      onPlace={stretch.addPoint}
      onWaypointMove={stretch.movePoint}
    />
  );
}
