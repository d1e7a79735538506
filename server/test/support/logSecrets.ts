/** Returns those of `secrets` that `logText` holds. Digits inside a longer number or id do not count. */
export function findLoggedSecrets(logText: string, secrets: string[]): string[] {
  return secrets.filter(secret =>
    /^\d+$/.test(secret)
      ? new RegExp(`(?<![\\w.-]|"pid":)${secret}(?!\\w)`).test(logText)
      : logText.includes(secret) || logText.includes(encodeURIComponent(secret)),
  );
}
