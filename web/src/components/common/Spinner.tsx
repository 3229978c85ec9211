import styles from './Skeleton.module.css';

export function Spinner() {
  return <span aria-hidden className={styles.spinner} />;
}
