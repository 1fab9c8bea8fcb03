export { EncyclopediaScreen as default } from '@/src/lib/components/encyclopedia/encyclopedia-screen';
