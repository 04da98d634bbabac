export { CornerRecordScreen as default } from '@/components/field/corner-record-screen';
