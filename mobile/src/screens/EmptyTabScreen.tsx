import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/common/EmptyState';
import { OfflineNotice } from '../components/common/OfflineNotice';
import { Screen } from '../components/common/Screen';
import type { TabParamList } from '../navigation/paramLists';
import { TABS } from '../navigation/tabs';

export function EmptyTabScreen({ route }: BottomTabScreenProps<TabParamList>) {
  const { t } = useTranslation();
  return (
    <Screen title={t(TABS[route.name].labelKey)}>
      <OfflineNotice />
      <EmptyState title={t('common.empty')} />
    </Screen>
  );
}
