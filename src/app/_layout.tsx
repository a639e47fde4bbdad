export { AppRoot as default } from '@/components/shell/app-root';

// The games list is always beneath, so Back has somewhere to go after a link or a reload.
export const unstable_settings = { anchor: 'index' };
