export { LicenseTextScreen as default } from '@/src/lib/components/about/license-text-screen';
