export { SettingsScreen as default } from '@/src/lib/components/more/settings-screen';
