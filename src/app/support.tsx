export { SupportScreen as default } from '@/components/chat/support-screen';
