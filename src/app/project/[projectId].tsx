export { ProjectDetailScreen as default } from '@/components/project/project-detail-screen';
