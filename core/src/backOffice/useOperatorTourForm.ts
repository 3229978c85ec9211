import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type NewOperatorTour,
  type OperatorTour,
  useCreateOperatorTourMutation,
  useUpdateOperatorTourMutation,
} from '../api/generated';
import { type PhotoFields, toPhotoFields, toPhotoId } from './photos';
import type { RouteSource } from './routeSource';
import { useEditorForm } from './useEditorForm';

export type OperatorKind = NewOperatorTour['kind'];

export const OPERATOR_KINDS: OperatorKind[] = ['official', 'tip'];
export const MAX_CITY_LENGTH = 80;

export interface OperatorTourFields extends PhotoFields {
  kind: OperatorKind;
  title: string;
  description: string;
  cityOverride: string;
  isPublished: boolean;
  isFeatured: boolean;
  /** Null keeps the stored route. */
  source: RouteSource | null;
}

function toFields(tour: OperatorTour | undefined, defaultKind: OperatorKind): OperatorTourFields {
  return {
    kind: (tour?.kind as OperatorKind | undefined) ?? defaultKind,
    title: tour?.title ?? '',
    description: tour?.description ?? '',
    cityOverride: tour?.cityOverride ?? '',
    isPublished: tour?.status === 'published',
    isFeatured: tour?.isFeatured ?? false,
    source: null,
    ...toPhotoFields(tour?.coverImageUrl, tour?.coverImageCredit),
  };
}

function toRequestFields({ source, photo, ...fields }: Partial<OperatorTourFields>) {
  return { ...fields, ...source?.request, photoId: toPhotoId(photo) };
}

/** Edits `tour`, or creates one. */
export function useOperatorTourForm(tour: OperatorTour | undefined, defaultKind: OperatorKind) {
  const { t } = useTranslation();
  const [createTour] = useCreateOperatorTourMutation();
  const [updateTour] = useUpdateOperatorTourMutation();
  const form = useEditorForm(toFields(tour, defaultKind), (fields, changes) =>
    tour
      ? updateTour({
          tourId: tour.id,
          operatorTourEdit: { ...toRequestFields(changes), version: tour.version },
        }).unwrap()
      : createTour({ ...toRequestFields(fields), kind: fields.kind, title: fields.title }).unwrap(),
  );
  const source = useController({
    control: form.control,
    name: 'source',
    rules: { required: !tour && t('backOffice.tours.routeRequired') },
  });

  function suggestTitle(title: string): void {
    if (!form.getValues('title')) {
      form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
    }
  }

  return { ...form, source, suggestTitle };
}

export type OperatorTourForm = ReturnType<typeof useOperatorTourForm>;
