export { LastTabRedirect as default } from '@/src/lib/components/last-tab-redirect';
