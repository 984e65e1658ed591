import { request } from 'node:http';

/** Stands in for the phone's native fetch over real sockets, and refuses any host but this machine. */
export function loopbackFetch(url, { method, signal }) {
  if (new URL(url).hostname !== '127.0.0.1') throw new Error(`A test tried to reach ${url}`);
  return new Promise((resolve, reject) => {
    const outgoing = request(url, { method, agent: false }, (response) =>
      resolve({ status: response.resume().statusCode }),
    );
    signal.addEventListener('abort', () => outgoing.destroy(new Error('Aborted')));
    outgoing.on('error', reject).end();
  });
}
