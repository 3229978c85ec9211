import { mdiSignDirectionRemove } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { PATHS } from '../app/paths';
import { ButtonLink } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { DocumentTitle } from '../components/common/Page';

export function NotFoundPage() {
  const { t } = useTranslation();
  const title = t('web.notFound.title');
  return (
    <EmptyState
      heading="h1"
      icon={mdiSignDirectionRemove}
      title={title}
      message={t('web.notFound.message')}
    >
      <DocumentTitle title={title} />
      <ButtonLink to={PATHS.planner}>{t('web.openPlanner')}</ButtonLink>
    </EmptyState>
  );
}
