import { useRequireSignIn } from '../account/useRequireSignIn';
import {
  type NewReport,
  useReportExperienceMutation,
  useReportTourMutation,
} from '../api/generated';
import { useTourForm } from './useTourForm';

export const REPORT_REASONS: NewReport['reason'][] = [
  'spam',
  'offensive',
  'dangerous',
  'privacy',
  'other',
];

export interface ReportTarget {
  kind: 'tour' | 'experience';
  id: string;
}

export function useReportForm({ kind, id }: ReportTarget, onSent: () => void) {
  const requireSignIn = useRequireSignIn();
  const [reportTour] = useReportTourMutation();
  const [reportExperience] = useReportExperienceMutation();
  const form = useTourForm();

  function send(): void {
    form.submit(({ reason, comment }) =>
      requireSignIn('community', async () => {
        const newReport = { reason: reason!, comment };
        await (kind === 'tour'
          ? reportTour({ tourId: id, newReport }).unwrap()
          : reportExperience({ experienceId: id, newReport }).unwrap());
        onSent();
      }),
    );
  }

  return { form, send };
}
