import { Icon } from '../common/Icon';
import styles from './Badge.module.css';
import { usePlaceAppearance } from './usePlaceAppearance';

/** A subcategory's icon on its tint. */
export function PlaceBadge({ subcategory, size = 36 }: { subcategory: string; size?: number }) {
  const { iconPath, colors } = usePlaceAppearance(subcategory);
  return (
    <span className={styles.place} style={{ width: size, height: size, ...colors }}>
      <Icon path={iconPath} size={Math.round(size * 0.56)} />
    </span>
  );
}
