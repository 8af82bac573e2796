export { TimeScreen as default } from '@/components/time/TimeScreen';
