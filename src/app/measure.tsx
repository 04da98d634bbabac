export { MeasureScreen as default } from '@/components/measure/measure-screen';
