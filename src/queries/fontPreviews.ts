import { PREVIEWS_FILE_NAME, type FontPreviews } from '@surimono/fonts';
import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '@/contexts/PlatformContext';

/** Reads the bundled outlines of the family names. */
export function useFontPreviewsQuery() {
  const { loadFontFile } = usePlatform();
  return useQuery({
    queryKey: ['fontPreviews'],
    queryFn: async () =>
      JSON.parse(new TextDecoder().decode(await loadFontFile(PREVIEWS_FILE_NAME))) as FontPreviews,
    networkMode: 'always',
    staleTime: 'static',
  });
}
