export { LibraryScreen as default } from '@/components/notebooks/LibraryScreen';
