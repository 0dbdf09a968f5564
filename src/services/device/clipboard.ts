import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error(`setStringAsync rejected ${text.length} characters`);
  },
};
