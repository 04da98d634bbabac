export { ArchiveImportScreen as default } from '@/components/archive/archive-import-screen';
