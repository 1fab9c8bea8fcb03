export { CreditsScreen as default } from '@/src/lib/components/about/credits-screen';
