import { truncateText } from '@surimono/contracts/fields';
import { getToneStyle } from '../../theme/theme';
import classes from './common.module.css';

export function InitialAvatar({ name }: { name: string }) {
  return (
    <span
      aria-hidden
      className={classes.iconTile}
      style={{ ...getToneStyle('accent'), width: 36, height: 36, fontSize: 14, fontWeight: 700 }}
    >
      {truncateText(name, 1).toUpperCase()}
    </span>
  );
}
