export { ItemLabelScreen as default } from '@/components/project/item-label-screen';
