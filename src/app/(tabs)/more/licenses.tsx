export { LicensesScreen as default } from '@/src/lib/components/about/licenses-screen';
