export { SynonymsScreen as default } from '@/src/lib/components/synonyms/synonyms-screen';
