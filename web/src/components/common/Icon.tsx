interface IconProps {
  /** An export of `@mdi/js`. */
  path: string;
  size?: number;
  className?: string;
}

/** Decorative, in the color of the surrounding text. */
export function Icon({ path, size = 20, className }: IconProps) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      className={className}
      style={{ flex: 'none' }}
    >
      <path d={path} fill="currentColor" />
    </svg>
  );
}
