import { hasErrorCode, isRefusal } from '@/api/RequestError';

/**
 * Processes `items` in order, so that one failing item does not block the rest. Rejects afterwards
 * if any failure is worth retrying, and at once when no request can succeed.
 */
export async function processEach<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const transientErrors: unknown[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      if (hasErrorCode(error, 'no_network', 'unauthenticated')) {
        throw error;
      }
      if (!isRefusal(error)) {
        transientErrors.push(error);
      }
    }
  }
  if (transientErrors.length > 0) {
    throw transientErrors[0];
  }
}
