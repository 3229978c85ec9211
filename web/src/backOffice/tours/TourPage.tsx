import {
  type OperatorTour,
  useDeleteOperatorTourMutation,
  useGetOperatorTourQuery,
} from '@spokeway/core/api/generated';
import type { RouteSource } from '@spokeway/core/backOffice/routeSource';
import { OPERATOR_KINDS, useOperatorTourForm } from '@spokeway/core/backOffice/useOperatorTourForm';
import { useRouteClosures } from '@spokeway/core/closures/useRouteClosures';
import { getBoundingBox } from '@spokeway/core/geometry/position';
import { getRouteMapContent } from '@spokeway/core/route/routeMapContent';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorMap } from '../components/EditorMap';
import { FormSwitch } from '../components/fields';
import { FormWorkspace } from '../components/FormWorkspace';
import { FRESH_ITEM_OPTIONS, ItemLoader, useItemId } from '../components/ItemLoader';
import { useListFilters } from '../components/useListFilters';
import { getSectionPath } from '../paths';
import { RouteDrawing } from './RouteDrawing';
import { RouteGroup } from './RouteGroup';
import { TourFields } from './TourFields';

export function TourPage() {
  const query = useGetOperatorTourQuery(useItemId(), FRESH_ITEM_OPTIONS);
  return (
    <ItemLoader section="tours" query={query}>
      {tour => <TourForm tour={tour} />}
    </ItemLoader>
  );
}

function TourForm({ tour }: { tour: OperatorTour | undefined }) {
  const { t } = useTranslation();
  const form = useOperatorTourForm(tour, useListFilters(OPERATOR_KINDS).view);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const [deleteTour] = useDeleteOperatorTourMutation();
  const [isDrawing, setIsDrawing] = useState(false);
  const route = form.source.field.value?.route ?? tour;

  function finishDrawing(source: RouteSource | null) {
    setIsDrawing(false);
    if (source) {
      form.source.field.onChange(source);
    }
  }

  if (isDrawing) {
    return <RouteDrawing initialRoute={route} onFinish={finishDrawing} />;
  }
  return (
    <FormWorkspace
      title={t(tour ? 'backOffice.tours.edit' : 'backOffice.tours.add')}
      listPath={`${getSectionPath('tours')}?view=${kind}`}
      form={form}
      deletion={
        tour && {
          title: t('backOffice.tours.deleteTitle'),
          message: t('backOffice.tours.deleteMessage', { title: tour.title }),
          run: () => deleteTour(tour.id).unwrap(),
        }
      }
      pinnedField={
        <FormSwitch
          control={form.control}
          name="isPublished"
          label={t('backOffice.tours.published')}
        />
      }
      map={<RouteMap route={route} />}
    >
      <RouteGroup form={form} tour={tour} onDraw={() => setIsDrawing(true)} />
      <TourFields control={form.control} />
    </FormWorkspace>
  );
}

function RouteMap({ route }: { route: RouteSource['route'] | undefined }) {
  const { closureLines } = useRouteClosures(route?.geometry);
  const content = useMemo(
    () => (route ? { ...getRouteMapContent(route), closureLines } : {}),
    [route, closureLines],
  );
  const bounds = route && getBoundingBox(route.geometry.coordinates);
  // The key fits the camera again to another line.
  return <EditorMap key={JSON.stringify(bounds)} focus={bounds} content={content} />;
}
