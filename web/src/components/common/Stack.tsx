import type { SPACING } from '@spokeway/core/design/dimensions';
import type { CSSProperties, HTMLAttributes } from 'react';

interface StackProps extends HTMLAttributes<HTMLElement> {
  as?: 'div' | 'section' | 'ul';
  gap?: keyof typeof SPACING;
}

/** A column of evenly spaced children. */
export function Stack({ as: Element = 'div', gap = 'lg', ...rest }: StackProps) {
  const style: CSSProperties = {
    display: 'flex',
    flexDirection: 'column',
    gap: `var(--space-${gap})`,
    minWidth: 0,
  };
  return <Element style={style} {...rest} />;
}

interface RowProps extends StackProps {
  justify?: CSSProperties['justifyContent'];
}

/** A row of evenly spaced children that wraps. */
export function Row({ as: Element = 'div', gap = 'sm', justify, ...rest }: RowProps) {
  const style: CSSProperties = {
    display: 'flex',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: justify,
    gap: `var(--space-${gap})`,
  };
  return <Element style={style} {...rest} />;
}
