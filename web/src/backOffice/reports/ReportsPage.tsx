import { mdiAccountCheckOutline, mdiCheckCircleOutline } from '@mdi/js';
import { api, type SuspendedUser, useLiftSuspensionMutation } from '@spokeway/core/api/generated';
import { getListTag, usePagedList } from '@spokeway/core/api/usePagedList';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useBanner } from '../../hooks/useBanner';
import { ItemList, ItemRow } from '../components/ItemList';
import { useListFilters } from '../components/useListFilters';
import { ReportCard } from './ReportCard';

const VIEWS = ['open', 'suspended'] as const;

export function ReportsPage() {
  const { t } = useTranslation();
  const { view, setView } = useListFilters(VIEWS);

  return (
    <Page
      title={t('backOffice.sections.reports')}
      subtitle={t('backOffice.reports.subtitle')}
      width="text"
    >
      <SegmentedControl
        label={t('backOffice.list.filter')}
        options={VIEWS.map(value => ({ value, label: t(`backOffice.reports.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'open' ? <ReportQueue /> : <SuspendedUsers />}
    </Page>
  );
}

function ReportQueue() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const source = usePagedList('listReportCases', {});
  // The tabs keep this list cached, while riders report at any time.
  useEffect(
    () => void dispatch(api.util.invalidateTags([getListTag('listReportCases')])),
    [dispatch],
  );

  return (
    <ItemList
      source={source}
      empty={{
        icon: mdiCheckCircleOutline,
        title: t('backOffice.reports.empty'),
        message: t('backOffice.reports.emptyMessage'),
      }}
      renderItem={reportCase => <ReportCard reportCase={reportCase} />}
    />
  );
}

function SuspendedUsers() {
  const { t } = useTranslation();
  const source = usePagedList('listSuspendedUsers', {});
  return (
    <ItemList
      source={source}
      empty={{ icon: mdiAccountCheckOutline, title: t('backOffice.reports.noSuspensions') }}
      renderItem={user => <SuspendedUserRow user={user} />}
    />
  );
}

function SuspendedUserRow({ user: { id, displayName, suspendedAt } }: { user: SuspendedUser }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showBanner, showErrorBanner } = useBanner();
  const [liftSuspension, { isLoading }] = useLiftSuspensionMutation();
  const restoreAccount = () =>
    liftSuspension(id)
      .unwrap()
      .then(
        () => showBanner(t('backOffice.reports.lifted', { name: displayName })),
        showErrorBanner,
      );

  return (
    <ItemRow
      title={displayName}
      subtitle={t('backOffice.reports.suspendedSince', { date: formatDate(suspendedAt) })}
    >
      <Button variant="tonal" isLoading={isLoading} onClick={restoreAccount}>
        {t('backOffice.reports.lift')}
      </Button>
    </ItemRow>
  );
}
