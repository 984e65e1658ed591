export { SlateScreen as default } from '@/slate/slate-screen';
