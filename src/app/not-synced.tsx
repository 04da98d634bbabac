export { NotSyncedScreen as default } from '@/components/project/not-synced-screen';
