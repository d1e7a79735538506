import { effectPresetListSchema } from '@surimono/contracts/effectPresets';
import type { HttpClient } from './httpClient';

export function fetchEffectPresets(http: HttpClient) {
  return http.requestJson('GET', '/effect-presets', effectPresetListSchema);
}
