import '../global.css';
import { FailureScreen, RootFailureScreen } from '@/shell/FailureScreen';

// Each screen fails alone, so that a call or a recording carries on.
export const unstable_settings = { screenErrorBoundary: FailureScreen };
export const ErrorBoundary = RootFailureScreen;
export { RootLayout as default } from '@/shell/RootLayout';
