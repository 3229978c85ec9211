import { useExperienceForm } from '@spokeway/core/tours/useExperiences';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { RatingField } from './choiceFields';
import { TermsNotice } from './TermsNotice';
import { TourFormDialog, TourTextField } from './TourFormDialog';

/** Adds or edits the user's experience of a tour. */
export function ExperienceDialog({ tourId, onClose }: { tourId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, isEdit, needsTerms, post } = useExperienceForm(tourId, () => {
    onClose();
    showBanner(t('tours.experiences.saved'));
  });
  const title = t(isEdit ? 'tours.experiences.edit' : 'tours.experiences.add');
  const postLabel = t(isEdit ? 'common.save' : 'tours.experiences.post');
  const buttons = (
    <Button type="submit" isLoading={form.isSubmitting}>
      {needsTerms ? t('tours.experiences.acceptAndPost') : postLabel}
    </Button>
  );

  return (
    <TourFormDialog {...{ title, form, buttons, onClose }} onSubmit={post}>
      <RatingField form={form} />
      <TourTextField form={form} name="text" />
      {needsTerms && <TermsNotice />}
    </TourFormDialog>
  );
}
