export { TrailsScreen as default } from '@/components/trails/TrailsScreen';
