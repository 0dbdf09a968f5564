import type { Clipboard } from '../../src/services/types';

export class FakeClipboard implements Clipboard {
  text = '';
  maxLength = Infinity;

  async readText(): Promise<string> {
    return this.text;
  }

  async writeText(text: string): Promise<void> {
    if (text.length > this.maxLength) throw new Error(`text exceeds ${this.maxLength} characters`);
    this.text = text;
  }
}
