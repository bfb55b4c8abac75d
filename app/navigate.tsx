export { NavigateScreen as default } from '@/components/navigate/NavigateScreen';
