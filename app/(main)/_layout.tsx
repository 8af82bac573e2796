export { MainLayout as default } from '@/components/navigation/MainLayout';

// A link to a pushed screen opens it above the tabs.
export const unstable_settings = { anchor: '(tabs)' };
