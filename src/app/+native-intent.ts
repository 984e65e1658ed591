export { redirectSystemPath } from '@/platform/system-path';
