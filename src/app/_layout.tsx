export { RootNavigator as default } from '@/src/lib/components/stack-navigators';
export { ErrorScreen as ErrorBoundary } from '@/src/lib/components/error-screen';
