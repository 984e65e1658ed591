export { MissingScreen as default } from '@/screens/trouble/missing-screen';
