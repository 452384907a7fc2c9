export { YearsScreen as default } from '@/components/school/YearsScreen';
