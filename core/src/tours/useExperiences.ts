import {
  useCreateExperienceMutation,
  useListExperiencesQuery,
  useUpdateExperienceMutation,
} from '../api/generated';
import { usePublicPost } from './usePublicPost';
import { useTourForm } from './useTourForm';

const RECENT_EXPERIENCE_COUNT = 3;

/** The user's own experience of a tour, followed by the newest of the others. */
export function useRecentExperiences(tourId: string) {
  const { currentData, error, refetch } = useListExperiencesQuery({
    tourId,
    limit: RECENT_EXPERIENCE_COUNT,
  });
  const ownExperience = currentData?.ownExperience ?? null;
  const others = currentData?.items.filter(experience => !experience.isOwn);
  const experiences = others && (ownExperience ? [ownExperience, ...others] : others);
  return { experiences, ownExperience, hasMore: Boolean(currentData?.nextCursor), error, refetch };
}

/** Adds the user's experience of a tour, or edits the one that exists. */
export function useExperienceForm(tourId: string, onSaved: () => void) {
  const { ownExperience } = useRecentExperiences(tourId);
  const { needsTerms, postPublicly } = usePublicPost();
  const [createExperience] = useCreateExperienceMutation();
  const [updateExperience] = useUpdateExperienceMutation();
  const form = useTourForm({
    rating: ownExperience?.rating ?? null,
    text: ownExperience?.text ?? '',
  });

  function post(): void {
    form.submit(async ({ rating, text }) => {
      const sendExperience = ownExperience ? updateExperience : createExperience;
      const experienceContent = { rating: rating!, text };
      if (await postPublicly(() => sendExperience({ tourId, experienceContent }).unwrap())) {
        onSaved();
      }
    });
  }

  return { form, isEdit: ownExperience !== null, needsTerms, post };
}
