import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';

import styles from './Page.module.css';
import { Row } from './Stack';
import { Text } from './Text';

/** React moves the element into the document's head. */
export function DocumentTitle({ title }: { title: string }) {
  return <title>{`${title} · Spokeway`}</title>;
}

interface PageProps extends PropsWithChildren {
  /** The heading and the document's title. */
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  width?: 'form' | 'text' | 'wide';
}

/** A centered, scrolling page with a heading. */
export function Page({ title, subtitle, actions, width = 'wide', children }: PageProps) {
  return (
    <div className={clsx(styles.page, styles[width])}>
      <DocumentTitle title={title} />
      <Row gap="lg" justify="space-between">
        <div className={styles.heading}>
          <h1>{title}</h1>
          {subtitle && <Text isMuted>{subtitle}</Text>}
        </div>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </div>
  );
}

/** An outlined section. */
export function Card({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <section className={styles.card}>
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}
