import {
  type EditorSight,
  type NewSight,
  useCreateSightMutation,
  useUpdateSightMutation,
} from '../api/generated';
import { type PhotoFields, toPhotoFields, toPhotoId } from './photos';
import { useEditorForm } from './useEditorForm';
import { type PositionFields, toPositionFields, usePositionField } from './usePositionField';

type SightSubcategory = NewSight['subcategory'];

export const MAX_SIGHT_TEXT_LENGTHS = { name: 120, description: 2000, openingNotes: 500 };

export const SIGHT_SUBCATEGORIES: SightSubcategory[] = [
  'attraction',
  'museum',
  'castle',
  'industrialHeritage',
  'viewpoint',
  'church',
  'mill',
  'monument',
  'historicSite',
  'park',
  'nature',
  'zoo',
  'artwork',
];

export interface SightFields extends PhotoFields, PositionFields {
  name: string;
  subcategory: SightSubcategory;
  description: string;
  openingNotes: string;
  isFeatured: boolean;
  isHidden: boolean;
}

function toFields(sight: EditorSight | undefined): SightFields {
  return {
    name: sight?.name ?? '',
    subcategory: (sight?.subcategory as SightSubcategory | undefined) ?? 'attraction',
    description: sight?.description ?? '',
    openingNotes: sight?.openingNotes ?? '',
    isFeatured: sight?.isFeatured ?? false,
    isHidden: sight?.isHidden ?? false,
    ...toPositionFields(sight),
    ...toPhotoFields(sight?.imageUrl, sight?.imageCredit),
  };
}

function toRequestFields({ position, photo, ...fields }: Partial<SightFields>) {
  return { ...fields, ...position, photoId: toPhotoId(photo) };
}

/** Edits `sight`, or creates one. An edit sends only its changes, so imports update the rest. */
export function useSightForm(sight: EditorSight | undefined) {
  const [createSight] = useCreateSightMutation();
  const [updateSight] = useUpdateSightMutation();
  const form = useEditorForm(toFields(sight), (fields, changes) =>
    sight
      ? updateSight({ placeId: sight.id, sightEdit: toRequestFields(changes) }).unwrap()
      : createSight(toRequestFields(fields) as NewSight).unwrap(),
  );
  return { ...form, position: usePositionField(form.control) };
}
