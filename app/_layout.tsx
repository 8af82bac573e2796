export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';
export { RootLayout as default } from '@/components/root/RootLayout';

// A link to a modal opens it above the main screens.
export const unstable_settings = { anchor: '(main)' };
