export { FindInProject as default } from '@/screens/find/find-screen';
