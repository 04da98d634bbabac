export { ChooseProjectScreen as default } from '@/components/project/choose-project-screen';
