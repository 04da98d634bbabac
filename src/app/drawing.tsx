export { DrawingScreen as default } from '@/components/drawing/drawing-screen';
