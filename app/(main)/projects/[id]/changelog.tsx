export { ProjectChangelogTab as default } from '@/components/projectDetail/ProjectChangelogTab';
