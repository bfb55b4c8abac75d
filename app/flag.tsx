export { FlagEditorScreen as default } from '@/components/flags/FlagEditorScreen';
