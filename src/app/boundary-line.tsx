export { BoundaryLineScreen as default } from '@/components/field/boundary-line-screen';
