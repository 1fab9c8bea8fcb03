export { MoreNavigator as default } from '@/src/lib/components/stack-navigators';

// A link to a screen of this stack keeps the menu beneath it.
export const unstable_settings = { anchor: 'index' };
