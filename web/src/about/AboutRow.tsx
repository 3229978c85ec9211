import { mdiChevronRight, mdiOpenInNew } from '@mdi/js';
import { Link } from 'react-router';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import styles from './AboutRow.module.css';

interface AboutRowProps {
  /** An export of `@mdi/js`. */
  icon: string;
  title: string;
  text?: string;
  /** A path of this site, or another address, which opens in a new tab. */
  url?: string;
}

export function AboutRow({ icon, title, text, url }: AboutRowProps) {
  const content = (
    <>
      <span className={styles.icon}>
        <Icon path={icon} />
      </span>
      <div className={styles.texts}>
        <Text isStrong>{title}</Text>
        {text && (
          <Text size="label" isMuted>
            {text}
          </Text>
        )}
      </div>
    </>
  );

  if (!url) {
    return <div className={styles.row}>{content}</div>;
  }
  const isExternal = !url.startsWith('/');
  return (
    <Link
      to={url}
      target={isExternal ? '_blank' : undefined}
      rel="noreferrer"
      className={styles.row}
    >
      {content}
      <Icon path={isExternal ? mdiOpenInNew : mdiChevronRight} size={18} />
    </Link>
  );
}
