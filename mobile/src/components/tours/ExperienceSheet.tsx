import { useExperienceForm } from '@spokeway/core/tours/useExperiences';
import { useTranslation } from 'react-i18next';

import { useBanner } from '../../hooks/useBanner';
import { Button } from '../common/Button';
import { FormSheet } from './FormSheet';
import { RatingField } from './RatingField';
import { TermsNotice } from './TermsNotice';
import { TourTextField } from './TourTextField';

/** Adds or edits the user's experience of a tour. It is open while it is mounted. */
export function ExperienceSheet({ tourId, onClose }: { tourId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { showBanner } = useBanner();
  const { form, isEdit, needsTerms, post } = useExperienceForm(tourId, () => {
    onClose();
    showBanner(t('tours.experiences.saved'));
  });
  const postLabel = t(isEdit ? 'common.save' : 'tours.experiences.post');

  return (
    <FormSheet
      title={t(isEdit ? 'tours.experiences.edit' : 'tours.experiences.add')}
      form={form}
      onClose={onClose}
      buttons={
        <Button
          label={needsTerms ? t('tours.experiences.acceptAndPost') : postLabel}
          isLoading={form.isSubmitting}
          onPress={post}
        />
      }
    >
      <RatingField form={form} />
      <TourTextField form={form} name="text" />
      {needsTerms && <TermsNotice />}
    </FormSheet>
  );
}
