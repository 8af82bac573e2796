export { ArchivedProjectsScreen as default } from '@/components/dashboard/ArchivedProjectsScreen';
