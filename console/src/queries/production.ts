import { getTokyoDate } from '@surimono/contracts/deliverySchedule';
import {
  type ProductionFile,
  type ProductionSet,
  productionSetListSchema,
} from '@surimono/contracts/staff/production';
import { useMutation, useQuery } from '@tanstack/react-query';
import { RequestError, requestBlob, requestJson } from '../api/httpClient';
import { saveBlob } from '../api/saveBlob';

const POLL_INTERVAL_MS = 1500;

function requestProductionSets(orderIds: string[]) {
  return requestJson('POST', '/staff/production-files', productionSetListSchema, {
    body: { orderIds },
  });
}

const isPending = ({ status }: ProductionSet) => status === 'pending';

export function useProductionSetQuery(orderId: string) {
  return useQuery({
    queryKey: ['productionSet', orderId],
    queryFn: async () => (await requestProductionSets([orderId]))[0] ?? null,
    refetchInterval: ({ state }) => state.data?.status !== 'ready' && POLL_INTERVAL_MS,
  });
}

export function useDownloadProductionFile() {
  return useMutation({
    mutationFn: async ({ storagePath, fileName }: ProductionFile) =>
      saveBlob(await requestBlob('GET', `/media/${storagePath}`), fileName),
  });
}

/** Waits for the worker to finish the orders' files, then saves them as one ZIP. */
export function useDownloadArchive() {
  return useMutation({
    async mutationFn(orderIds: string[]) {
      let sets = await requestProductionSets(orderIds);
      while (sets.some(isPending)) {
        await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        sets = await requestProductionSets(orderIds);
      }
      if (sets.length === 0) {
        throw new RequestError({
          code: 'no_production_files',
          message: 'No order in orderIds is printable',
        });
      }
      const archive = await requestBlob('POST', '/staff/production-files/archive', {
        body: { orderIds },
      });
      saveBlob(archive, `production-${getTokyoDate(new Date())}.zip`);
    },
  });
}
