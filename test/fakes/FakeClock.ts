import type { Clock } from '../../src/services/types';

/** Follows Jest's fake timers, plus an offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  /** Moves the wall clock without firing any timer, as a locked phone or a clock change does. */
  shiftTime(deltaMs: number): void {
    this.offsetMs += deltaMs;
  }
}
