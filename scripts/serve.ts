import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import handler from 'serve-handler';

export interface Site {
  url: string;
  server: Server;
}

/** Serves a web export on this machine alone. Port 0 picks a free one. */
export function serve(folder: string, port = 0): Promise<Site> {
  const options = { public: folder, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void handler(request, response, options));
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () =>
      resolve({ server, url: `http://localhost:${(server.address() as AddressInfo).port}` }),
    );
  });
}

if (require.main === module) {
  void serve('dist', Number(process.env.PORT ?? 8080)).then(({ url }) =>
    console.log(`Take Log is at ${url}`),
  );
}
