export { ProjectMoneyTab as default } from '@/components/projectDetail/ProjectMoneyTab';
