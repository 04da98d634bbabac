export { OfflineScreen as default } from '@/components/offline/offline-screen';
