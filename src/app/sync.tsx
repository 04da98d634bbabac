export { SyncScreen as default } from '@/components/project/sync-screen';
