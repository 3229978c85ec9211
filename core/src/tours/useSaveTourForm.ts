import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '../account/useRequireSignIn';
import type { Tour } from '../api/generated';
import { useFormatters } from '../format/useFormatters';
import { useAppDispatch } from '../store/hooks';
import { getDraftTitle } from './planDraft';
import { saveNewTour, saveTour, type TourDraft } from './saveTour';
import { useTourForm } from './useTourForm';

/** `default` updates an own tour and otherwise creates one. `replace` overrides a conflict. */
export type SaveMode = 'default' | 'new' | 'replace';

/** Asks for the texts of `draft`, signs the user in if necessary, and saves. */
export function useSaveTourForm(draft: TourDraft, onSaved: (tour: Tour) => void) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const [conflictingTour, setConflictingTour] = useState<Tour | null>(null);
  const [lastMode, setLastMode] = useState<SaveMode>('default');
  const form = useTourForm({
    title: getDraftTitle(t, formatters, draft),
    description: draft.source?.description ?? '',
  });

  function save(mode: SaveMode): void {
    setLastMode(mode);
    form.submit(async ({ title, description }) => {
      const texts = { title: title.trim(), description: description.trim() };
      const version = mode === 'replace' ? conflictingTour?.version : undefined;
      const result = await requireSignIn('save', () =>
        dispatch(mode === 'new' ? saveNewTour(draft, texts) : saveTour(draft, texts, version)),
      );
      if (result?.status === 'saved') {
        onSaved(result.tour);
      } else if (result) {
        setConflictingTour(result.tour);
      }
    });
  }

  return { form, conflictingTour, pendingMode: form.isSubmitting ? lastMode : null, save };
}
