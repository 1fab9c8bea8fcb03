export { DictionaryScreen as default } from '@/src/lib/components/dictionary/dictionary-screen';
