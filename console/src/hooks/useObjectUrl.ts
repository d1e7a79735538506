import { useEffect, useState } from 'react';

/** Returns a URL of `blob` that is revoked when the component no longer shows it. */
export function useObjectUrl(blob: Blob | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const objectUrl = blob && URL.createObjectURL(blob);
    setUrl(objectUrl);
    return objectUrl ? () => URL.revokeObjectURL(objectUrl) : undefined;
  }, [blob]);
  return url;
}
