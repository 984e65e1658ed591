export { FindFromSlate as default } from '@/screens/find/find-screen';
