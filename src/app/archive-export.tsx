export { ArchiveExportScreen as default } from '@/components/archive/archive-export-screen';
