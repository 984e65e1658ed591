export { RootLayout as default } from '@/screens/root/root-layout';
export { CrashScreen as ErrorBoundary } from '@/screens/trouble/crash-screen';
