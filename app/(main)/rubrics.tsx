export { RubricListScreen as default } from '@/components/rubrics/RubricListScreen';
