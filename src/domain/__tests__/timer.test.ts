import {
  checkpointTimer,
  createPausedTimer,
  getElapsedMs,
  pauseTimer,
  restoreTimer,
  startTimer,
} from '../timer';

it('counts wall-clock time while running', () => {
  const timer = startTimer(createPausedTimer(500), 10_000);

  expect(getElapsedMs(timer, 12_000)).toBe(2500);
});

it('excludes the time between a pause and the next start', () => {
  const pausedTimer = pauseTimer(startTimer(createPausedTimer(), 0), 700);

  expect(getElapsedMs(startTimer(pausedTimer, 60_000), 60_700)).toBe(1400);
});

it('adds no negative time after the clock is set backwards', () => {
  const timer = startTimer(createPausedTimer(500), 10_000);

  expect(getElapsedMs(timer, 4000)).toBe(500);
});

it('does not start a paused timer at a checkpoint', () => {
  const timer = checkpointTimer(createPausedTimer(500), 10_000);

  expect(getElapsedMs(timer, 20_000)).toBe(500);
});

it('restores a running timer paused at its last checkpoint', () => {
  const storedTimer = checkpointTimer(startTimer(createPausedTimer(), 0), 2000);

  expect(getElapsedMs(restoreTimer(storedTimer), 3_600_000)).toBe(2000);
});
