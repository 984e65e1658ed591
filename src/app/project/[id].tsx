export { ProjectScreen as default } from '@/screens/project/project-screen';
