export { CornerScreen as default } from '@/components/field/corner-screen';
