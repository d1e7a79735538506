import type { CSSProperties } from 'react';
import classes from './common.module.css';

export interface PictureProps {
  url: string | undefined;
  /** Omit for a decorative picture. */
  label?: string;
  isLoading?: boolean;
  style?: CSSProperties;
}

/** An image that holds its space, a square by default, until `url` is known. */
export function Picture({ url, label = '', isLoading, style }: PictureProps) {
  const frameProps = {
    className: classes.picture,
    style: { width: '100%', aspectRatio: 1, ...style },
  };
  return url ? (
    <img src={url} alt={label} loading="lazy" {...frameProps} />
  ) : (
    <span aria-busy={isLoading} {...frameProps} />
  );
}
