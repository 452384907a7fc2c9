export { ExamListScreen as default } from '@/components/exams/ExamListScreen';
