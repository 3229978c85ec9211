import { useRequireSignIn } from '@spokeway/core/account/useRequireSignIn';
import { useRecentExperiences } from '@spokeway/core/tours/useExperiences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { ExperienceSheet } from './ExperienceSheet';

/** Signs the user in, and opens the sheet that adds or edits their experience of a tour. */
export function ExperienceButton({ tourId }: { tourId: string }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { ownExperience } = useRecentExperiences(tourId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant="tonal"
        icon={ownExperience ? 'pencil-outline' : 'star-outline'}
        label={t(ownExperience ? 'tours.experiences.edit' : 'tours.experiences.add')}
        onPress={() => requireSignIn('community', () => setIsOpen(true))}
      />
      {isOpen && <ExperienceSheet tourId={tourId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
