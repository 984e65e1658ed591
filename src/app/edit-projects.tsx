export { EditProjectsScreen as default } from '@/screens/edit-projects/edit-projects-screen';
