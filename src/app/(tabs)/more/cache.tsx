export { CacheScreen as default } from '@/src/lib/components/more/cache-screen';
