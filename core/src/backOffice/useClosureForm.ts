import { skipToken } from '@reduxjs/toolkit/query';
import { addWeeks } from 'date-fns/addWeeks';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type EditorClosure,
  useCreateClosureMutation,
  useTraceClosureQuery,
  useUpdateClosureMutation,
} from '../api/generated';
import { getErrorText } from '../format/getErrorText';
import type { Position } from '../geometry/position';
import { MAX_WAYPOINT_COUNT } from '../planner/plan';
import { useEditorForm } from './useEditorForm';

export const MAX_NOTE_LENGTH = 300;
const MIN_POINT_COUNT = 2;

/** The times are local, in the format of a `datetime-local` input. */
export interface ClosureFields {
  points: Position[];
  note: string;
  startsAt: string;
  endsAt: string;
}

function toLocalTime(instant: string | Date): string {
  return lightFormat(new Date(instant), "yyyy-MM-dd'T'HH:mm");
}

function toFields(closure: EditorClosure | undefined): ClosureFields {
  const now = new Date();
  return {
    points: closure?.points ?? [],
    note: closure?.note ?? '',
    startsAt: toLocalTime(closure?.startsAt ?? now),
    endsAt: toLocalTime(closure?.endsAt ?? addWeeks(now, 1)),
  };
}

export function createPeriodRules(t: TFunction) {
  const checkTime = (value: string) =>
    /^2[01]\d\d-/.test(value) || t('backOffice.closures.invalidTime');
  return {
    startsAt: checkTime,
    endsAt: (value: string, { startsAt }: ClosureFields) =>
      value && value <= startsAt ? t('backOffice.closures.endBeforeStart') : checkTime(value),
  };
}

/** Edits `closure`, or creates one. */
export function useClosureForm(closure: EditorClosure | undefined) {
  const { t } = useTranslation();
  const [createClosure] = useCreateClosureMutation();
  const [updateClosure] = useUpdateClosureMutation();
  const form = useEditorForm(toFields(closure), fields => {
    const closureContent = {
      ...fields,
      startsAt: new Date(fields.startsAt).toISOString(),
      endsAt: new Date(fields.endsAt).toISOString(),
    };
    return closure
      ? updateClosure({ closureId: closure.id, closureContent }).unwrap()
      : createClosure(closureContent).unwrap();
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'points',
    rules: {
      validate: points =>
        points.length >= MIN_POINT_COUNT || t('backOffice.closures.pointsRequired'),
    },
  });
  const points = field.value;
  const needsTrace = fieldState.isDirty && points.length >= MIN_POINT_COUNT;
  const trace = useTraceClosureQuery(needsTrace ? { points } : skipToken);

  const stretch = {
    points,
    /** Undefined while there are too few points, and during the trace. */
    line: fieldState.isDirty ? trace.currentData : closure,
    isTracing: trace.isFetching,
    error: needsTrace && trace.error ? getErrorText(t, trace.error) : fieldState.error?.message,
    addPoint: (point: Position) => field.onChange([...points, point].slice(0, MAX_WAYPOINT_COUNT)),
    movePoint: (index: number, point: Position) =>
      field.onChange(points.map((other, otherIndex) => (otherIndex === index ? point : other))),
    removeLastPoint: () => field.onChange(points.slice(0, -1)),
  };
  return { ...form, stretch };
}

export type ClosureStretch = ReturnType<typeof useClosureForm>['stretch'];
