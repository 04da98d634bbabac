export { LotScreen as default } from '@/components/project/lot-screen';
