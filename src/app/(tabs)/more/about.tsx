export { AboutScreen as default } from '@/src/lib/components/about/about-screen';
