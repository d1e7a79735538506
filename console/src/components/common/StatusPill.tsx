import type { Tone } from '@surimono/brand';
import type { LucideIcon } from 'lucide-react';
import { getToneStyle } from '../../theme/theme';
import classes from './common.module.css';

export interface PillAppearance {
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusPill({ label, tone, icon: Icon }: PillAppearance & { label: string }) {
  return (
    <span className={classes.pill} style={getToneStyle(tone)}>
      {Icon && <Icon size={13} />}
      {label}
    </span>
  );
}
