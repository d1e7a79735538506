import { z } from 'zod';
import { useStoredValue } from '@/hooks/useStoredValue';

const MAX_RECENT_COUNT = 12;
const familyIdsSchema = z.array(z.string());
const NO_FAMILY_IDS: string[] = [];

/** The member's recent and starred font families on this device, newest first. */
export function useSavedFonts() {
  const [recent, updateRecent] = useStoredValue('recentFonts', familyIdsSchema, NO_FAMILY_IDS);
  const [starred, updateStarred] = useStoredValue('starredFonts', familyIdsSchema, NO_FAMILY_IDS);
  return {
    recent,
    starred,
    addRecent: (familyId: string) =>
      updateRecent(ids => [...new Set([familyId, ...ids])].slice(0, MAX_RECENT_COUNT)),
    toggleStar: (familyId: string) =>
      updateStarred(ids =>
        ids.includes(familyId) ? ids.filter(id => id !== familyId) : [familyId, ...ids],
      ),
  };
}
