export { StackNavigator as default } from '@/src/lib/components/stack-navigator';

// A link to a screen of this stack keeps the menu beneath it.
export const unstable_settings = { anchor: 'index' };
