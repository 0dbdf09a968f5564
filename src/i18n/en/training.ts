export const training = {
  title: 'Training',
  types: {
    footwork: 'Footwork',
    technique: 'Technique',
    specialised: 'Specialised',
    conditioning: 'Conditioning',
  },
  empty: {
    title: 'Create your first template',
    message: 'Line up work and rest once. Sixte signals each change while you keep moving.',
    action: 'New template',
  },
} as const;
