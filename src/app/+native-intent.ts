export { convertSystemLink as redirectSystemPath } from '@/src/lib/system-links';
