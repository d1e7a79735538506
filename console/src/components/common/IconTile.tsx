import { getToneStyle } from '../../theme/theme';
import classes from './common.module.css';
import type { PillAppearance } from './StatusPill';

export function IconTile({
  icon: Icon,
  tone,
  sizePx = 40,
}: Required<PillAppearance> & { sizePx?: number }) {
  return (
    <span
      className={classes.iconTile}
      style={{ ...getToneStyle(tone), width: sizePx, height: sizePx }}
    >
      <Icon size={sizePx * 0.45} />
    </span>
  );
}
