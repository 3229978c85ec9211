import { useEffect, useRef, useSyncExternalStore } from 'react';

import { getBanner, hideBanner, subscribeToBanner } from '../../hooks/useBanner';
import { Notice } from './Notice';
import styles from './Notice.module.css';

const BANNER_DURATION_MS = 5000;
const ACTION_BANNER_DURATION_MS = 10_000;

/** Shows the latest message of `useBanner`, in the top layer so that a dialog does not cover it. */
export function BannerHost() {
  const banner = useSyncExternalStore(subscribeToBanner, getBanner);
  const popoverRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const popover = popoverRef.current;
    if (!banner || !popover) {
      return undefined;
    }
    popover.showPopover();
    const durationMs = banner.action ? ACTION_BANNER_DURATION_MS : BANNER_DURATION_MS;
    const timer = setTimeout(hideBanner, durationMs);
    return () => {
      clearTimeout(timer);
      popover.hidePopover();
    };
  }, [banner]);

  const action = banner?.action && {
    label: banner.action.label,
    onPress() {
      hideBanner();
      banner.action?.onPress();
    },
  };

  return (
    <div aria-live="polite">
      <div ref={popoverRef} popover="manual" className={styles.banner}>
        {banner && (
          <Notice tone={banner.tone ?? 'success'} action={action}>
            {banner.message}
          </Notice>
        )}
      </div>
    </div>
  );
}
