import { useDebouncedValue } from '@mantine/hooks';
import type { Effect } from '@surimono/contracts/staff/effectPresets';
import { useObjectUrl } from '../../hooks/useObjectUrl';
import { useEffectSampleQuery } from '../../queries/effects';
import { Picture } from '../common/Picture';

const DEBOUNCE_MS = 120;

/** The effect as the app's renderer draws it. */
export function EffectSample({ effect, label }: { effect: Effect; label?: string }) {
  const [settledEffect] = useDebouncedValue(effect, DEBOUNCE_MS);
  const { data, isLoading } = useEffectSampleQuery(settledEffect);
  return (
    <Picture
      url={useObjectUrl(data)}
      label={label}
      isLoading={isLoading}
      style={{ aspectRatio: '4 / 3' }}
    />
  );
}
