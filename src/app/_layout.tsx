export { StackNavigator as default } from '@/src/lib/components/stack-navigator';
export { ErrorScreen as ErrorBoundary } from '@/src/lib/components/error-screen';
