// Installs the runtime that dynamic import() needs.
import 'expo';
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  void import('./preview/startPreview').then(({ startPreview }) => startPreview());
} else {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a phone must register the root component synchronously
  require('../index');
}
