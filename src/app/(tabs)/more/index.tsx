export { MoreScreen as default } from '@/src/lib/components/more/more-screen';
