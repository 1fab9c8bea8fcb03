export { Screen as default } from '@/src/lib/components/layout/screen';
