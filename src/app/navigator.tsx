export { NavigatorScreen as default } from '@/components/field/navigator-screen';
