export { CheckCardScreen as default } from '@/screens/check-card/check-card-screen';
