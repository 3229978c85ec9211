import { useState } from 'react';

import styles from './LinkCard.module.css';

/** Covers the drawing in its positioned parent, which stays visible if the photo fails to load. */
export function Photo({ url }: { url: string | null }) {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!url || url === failedUrl) {
    return null;
  }
  return (
    <img
      src={url}
      alt=""
      loading="lazy"
      className={styles.photo}
      onError={() => setFailedUrl(url)}
    />
  );
}
