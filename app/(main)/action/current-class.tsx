export { CurrentClassScreen as default } from '@/components/system/CurrentClassScreen';
