export { SubjectsScreen as default } from '@/components/school/SubjectsScreen';
