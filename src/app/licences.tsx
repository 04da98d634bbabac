export { LicencesScreen as default } from '@/components/layer/licences-screen';
