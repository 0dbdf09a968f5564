export { fencerColors, tints, type ColorName, type Tint } from './colors';
export * from './metrics';
export * from './themes';
export * from './typography';
