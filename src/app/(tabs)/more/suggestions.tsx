export { SuggestionsScreen as default } from '@/src/lib/components/suggestions/suggestions-screen';
