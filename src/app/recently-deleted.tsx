export { RecentlyDeletedScreen as default } from '@/components/project/recently-deleted-screen';
