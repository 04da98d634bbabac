export { SplitScreen as default } from '@/components/split/split-screen';
