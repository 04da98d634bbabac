export { PhotoScreen as default } from '@/components/project/photo-screen';
