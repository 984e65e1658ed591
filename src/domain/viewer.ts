import { z } from 'zod';

import { LIMITS, required } from './records/fields';

export const APP_SCHEME = 'takelog';

// Every phone opens these, so the viewer would always look installed.
const TAKEN_SCHEMES = [
  APP_SCHEME,
  'http',
  'https',
  'file',
  'content',
  'data',
  'javascript',
  'intent',
  'mailto',
  'tel',
  'sms',
];

const scheme = z
  .string()
  .trim()
  .regex(/^[a-z][a-z\d+.-]*(:\/\/)?$/, 'Must be a URL scheme in small letters, such as my-viewer://')
  .transform((typed) => typed.replace('://', ''))
  .refine((name) => !TAKEN_SCHEMES.includes(name), 'Must be the viewer’s own scheme');

const NOT_AN_ADDRESS = 'Must be a whole https:// address with no spaces, user name or password';
const storeAddress = z
  .string()
  .trim()
  .regex(/^https:\/\/[^\s/@]+(\/\S*)?$/, NOT_AN_ADDRESS)
  .pipe(z.url({ hostname: z.regexes.domain, error: NOT_AN_ADDRESS }));

const overrides = z.object({
  VIEWER_NAME: required(LIMITS.name).default('Take Log Viewer'),
  VIEWER_SCHEME: scheme.default('takelog-viewer'),
  VIEWER_APP_STORE_URL: storeAddress.optional(),
  VIEWER_PLAY_STORE_URL: storeAddress.optional(),
});

export interface Viewer {
  name: string;
  scheme: string;
  appStoreUrl: string;
  playStoreUrl: string;
}

/** The companion app that Settings links to. Throws, naming each variable that is malformed. */
export function readViewer(environment: Record<string, string | undefined>): Viewer {
  const result = overrides.safeParse(environment);
  if (!result.success) {
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  }
  const { VIEWER_NAME, VIEWER_SCHEME, VIEWER_APP_STORE_URL, VIEWER_PLAY_STORE_URL } = result.data;
  const term = encodeURIComponent(VIEWER_NAME);
  return {
    name: VIEWER_NAME,
    scheme: VIEWER_SCHEME,
    appStoreUrl: VIEWER_APP_STORE_URL ?? `https://apps.apple.com/us/search?term=${term}`,
    playStoreUrl: VIEWER_PLAY_STORE_URL ?? `https://play.google.com/store/search?q=${term}&c=apps`,
  };
}

export function viewerUrl({ scheme: name }: Viewer): string {
  return `${name}://`;
}
