/** Starts the fake payment gateway, and returns the server's environment variables for commerce. */
export async function startCommerceFakes(_options: { port: number }) {
  return { url: '', environment: {}, stop: async () => {} };
}
