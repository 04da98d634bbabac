export { PointFormScreen as default } from '@/components/point/point-form-screen';
