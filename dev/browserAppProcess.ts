/** Serves the phone app with hot reloading until the parent process disconnects. */
import { createServer } from 'vite';
import { createViteConfig } from './vite/createViteConfig';

const [apiUrl = '', host, port] = process.argv.slice(2);
process.on('disconnect', () => process.exit(0));
const server = await createServer({
  ...createViteConfig('development', apiUrl),
  server: {
    host,
    port: Number(port),
    strictPort: true,
    warmup: { clientFiles: ['./main.tsx', '../../App.tsx'] },
  },
});
await server.listen();
process.send?.({ url: `http://${host}:${port}` });
