import {
  type Effect,
  type StaffEffectPreset,
  staffEffectPresetListSchema,
} from '@surimono/contracts/staff/effectPresets';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { requestBlob, requestJson, sendRequest } from '../api/httpClient';

export function useEffectPresetsQuery() {
  return useQuery({
    queryKey: ['effectPresets'],
    queryFn: () => requestJson('GET', '/staff/effect-presets', staffEffectPresetListSchema),
  });
}

export function useEffectSampleQuery({ kind, parameters }: Effect) {
  return useQuery({
    queryKey: ['effectSample', kind, parameters],
    queryFn: ({ signal }) =>
      requestBlob('POST', '/staff/effect-presets/preview', { body: { kind, parameters }, signal }),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
}

export function useSaveEffectPreset() {
  return useMutation({
    mutationFn: (body: StaffEffectPreset) => sendRequest('PUT', '/staff/effect-presets', { body }),
  });
}
