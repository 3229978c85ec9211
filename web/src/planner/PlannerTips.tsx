import { mdiCellphone, mdiCursorMove, mdiMouseOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/common/Icon';
import styles from './PlannerTips.module.css';

const TIPS = [
  { icon: mdiMouseOutline, key: 'web.planner.tips.roles' },
  { icon: mdiCursorMove, key: 'web.planner.dragHint' },
  { icon: mdiCellphone, key: 'web.planner.tips.phone' },
] as const;

/** What the map offers beyond a click. A touch screen does not show them. */
export function PlannerTips() {
  const { t } = useTranslation();
  return (
    <ul className={styles.tips}>
      {TIPS.map(({ icon, key }) => (
        <li key={key}>
          <Icon path={icon} />
          {t(key)}
        </li>
      ))}
    </ul>
  );
}
