import { type Control, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGetRegionQuery } from '../api/generated';
import { isInsideBox, type Position } from '../geometry/position';

export interface PositionFields {
  position: Position | null;
}

export function toPositionFields(point: Position | undefined): PositionFields {
  return { position: point ? { lat: point.lat, lon: point.lon } : null };
}

/** A required position inside the planning area. */
export function usePositionField<Fields extends PositionFields>(control: Control<Fields>) {
  const { t } = useTranslation();
  const box = useGetRegionQuery().data?.boundingBox;
  const validate = (position: Position | null) => {
    if (!position) {
      return t('backOffice.map.positionRequired');
    }
    return !box || isInsideBox(position, box) || t('errors.outside_planning_area');
  };
  const name = 'position' as Path<Fields>;
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return {
    value: field.value as Position | null,
    onChange: ({ lat, lon }: Position) => field.onChange({ lat, lon }),
    error: fieldState.error?.message,
  };
}

export type PositionField = ReturnType<typeof usePositionField>;
