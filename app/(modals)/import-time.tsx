export { ImportTimeScreen as default } from '@/components/csv/ImportTimeScreen';
