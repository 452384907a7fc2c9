export { CrashReportsScreen as default } from '@/components/settings/CrashReportsScreen';
