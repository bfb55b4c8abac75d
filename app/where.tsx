export { WhereAmIScreen as default } from '@/components/position/WhereAmIScreen';
