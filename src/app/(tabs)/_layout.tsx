export { TabNavigator as default } from '@/src/lib/components/tab-navigator';
