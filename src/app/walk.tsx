export { WalkScreen as default } from '@/components/field/walk-screen';
