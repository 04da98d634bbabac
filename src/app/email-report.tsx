export { EmailReportScreen as default } from '@/components/share/email-report-screen';
