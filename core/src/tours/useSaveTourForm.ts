import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '../account/useRequireSignIn';
import type { Tour } from '../api/generated';
import { useFormatters } from '../format/useFormatters';
import type { Banners } from '../hooks/banner';
import { useAppDispatch } from '../store/hooks';
import { getDraftTitle } from './planDraft';
import { saveNewTour, saveTour, type TourDraft } from './saveTour';
import { useTourForm } from './useTourForm';

/** The properties of each client's save form. */
export interface SaveTourFormProps {
  title: string;
  /** Must not change while the form is open, or a newer version would be replaced unnoticed. */
  draft: TourDraft;
  onSaved(tour: Tour): void;
  onClose(): void;
}

/** The key of the action's label in `tours.save`. `replace` overrides a conflict. */
type SaveMode = 'submit' | 'saveChanges' | 'saveAsNew' | 'replace';

function getSaveModes(isOwn: boolean, hasConflict: boolean): [SaveMode, SaveMode?] {
  if (hasConflict) {
    return ['saveAsNew', 'replace'];
  }
  return isOwn ? ['saveChanges', 'saveAsNew'] : ['submit'];
}

/** Asks for the texts of `draft`, signs the user in if necessary, and saves. */
export function useSaveTourForm({ draft, onSaved, onClose }: SaveTourFormProps, banners: Banners) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const [conflictingTour, setConflictingTour] = useState<Tour | null>(null);
  const [lastMode, setLastMode] = useState<SaveMode | null>(null);
  const form = useTourForm({
    title: getDraftTitle(t, formatters, draft),
    description: draft.source?.description ?? '',
  });

  function submitForm(mode: SaveMode): void {
    form.submit(async ({ title, description }) => {
      setLastMode(mode);
      const texts = { title: title.trim(), description: description.trim() };
      const version = mode === 'replace' ? conflictingTour?.version : undefined;
      const result = await requireSignIn('save', () =>
        dispatch(
          mode === 'saveAsNew' ? saveNewTour(draft, texts) : saveTour(draft, texts, version),
        ),
      );
      if (result?.status === 'saved') {
        onClose();
        onSaved(result.tour);
        banners.showBanner(t('tours.save.saved'));
      } else if (result) {
        setConflictingTour(result.tour);
      }
    });
  }

  function createAction(mode: SaveMode) {
    return {
      label: t(`tours.save.${mode}`),
      isDestructive: mode === 'replace',
      isLoading: form.isSubmitting && mode === lastMode,
      submit: () => submitForm(mode),
    };
  }

  const isOwn = draft.source?.isOwn ?? false;
  const [primaryMode, secondaryMode] = getSaveModes(isOwn, conflictingTour !== null);
  return {
    form,
    conflictingTour,
    /** The draft started from someone else's tour. */
    isCopy: draft.source !== null && !isOwn,
    primaryAction: createAction(primaryMode),
    secondaryAction: secondaryMode && createAction(secondaryMode),
  };
}
