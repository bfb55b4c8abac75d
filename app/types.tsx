export { TypesScreen as default } from '@/components/types/TypesScreen';
