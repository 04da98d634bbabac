export { GuideScreen as default } from '@/components/guide/guide-screen';
