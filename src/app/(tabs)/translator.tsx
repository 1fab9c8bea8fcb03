export { TranslatorScreen as default } from '@/src/lib/components/translator/translator-screen';
