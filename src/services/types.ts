import type { ComponentType } from 'react';

/** The subset of AsyncStorage that the repository calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clipboard {
  /** Resolves to an empty string if the clipboard is empty or the user denies the paste. */
  readText(): Promise<string>;
  /** Rejects if the clipboard does not accept `text`. */
  writeText(text: string): Promise<void>;
}

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export type ToneName = 'tick' | 'work' | 'rest' | 'end';

export interface Cues {
  playHaptic(): void;
  vibrate(pulseCount: number): void;
  playTone(name: ToneName): void;
}

/** The screen stays on while at least one tag is active. */
export interface KeepAwake {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface CalendarSettings {
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
}

export interface DateTimeRequest {
  mode: 'date' | 'datetime';
  value: Date;
}

export interface InlinePickerProps extends DateTimeRequest {
  isDark: boolean;
  onChange(value: Date): void;
}

/** Resolves to null if the user dismisses the dialog. */
export type OpenPickerDialog = (request: DateTimeRequest) => Promise<Date | null>;

/** Android presents its own dialogs. iOS provides a view, which the app shows in a sheet. */
export type DateTimePicker =
  | { kind: 'dialog'; open: OpenPickerDialog }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };

/** Everything that the app needs from the device. Each entry point supplies its own. */
export interface Services {
  storage: KeyValueStorage;
  clipboard: Clipboard;
  clock: Clock;
  cues: Cues;
  keepAwake: KeepAwake;
  calendar: CalendarSettings;
  dateTimePicker: DateTimePicker;
  generateId(): string;
  shareText(text: string): Promise<void>;
}
