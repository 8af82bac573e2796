export { ProjectTimeTab as default } from '@/components/projectDetail/ProjectTimeTab';
