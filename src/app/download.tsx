export { DownloadScreen as default } from '@/components/offline/download-screen';
