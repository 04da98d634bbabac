export { ProjectsScreen as default } from '@/components/project/projects-screen';
