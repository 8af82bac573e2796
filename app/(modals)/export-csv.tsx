export { ExportCsvScreen as default } from '@/components/csv/ExportCsvScreen';
