import type { IconName } from '../components/common/Icon';
import type { TabParamList } from './paramLists';

export const TABS = {
  Discover: { icon: 'compass-outline', labelKey: 'common.tabs.discover' },
  Planner: { icon: 'map-marker-path', labelKey: 'common.tabs.planner' },
  Tours: { icon: 'bike', labelKey: 'common.tabs.tours' },
  Places: { icon: 'map-marker-outline', labelKey: 'common.tabs.places' },
  Profile: { icon: 'account-outline', labelKey: 'common.tabs.profile' },
} as const satisfies Record<keyof TabParamList, { icon: IconName; labelKey: string }>;
