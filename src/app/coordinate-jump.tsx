export { CoordinateJumpScreen as default } from '@/components/search/coordinate-jump-screen';
