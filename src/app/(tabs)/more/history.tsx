export { HistoryScreen as default } from '@/src/lib/components/more/history-screen';
