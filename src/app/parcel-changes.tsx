export { ParcelChangesScreen as default } from '@/components/project/parcel-changes-screen';
