export { Footer } from './Footer';
export { FormContent } from './FormContent';
export { LiveScreen } from './LiveScreen';
export { Screen } from './Screen';
export { ScrollContent } from './ScrollContent';
export { StackHeader } from './StackHeader';
export { SettingsButton, TabHeader } from './TabHeader';
export { useBottomInset } from './useBottomInset';
