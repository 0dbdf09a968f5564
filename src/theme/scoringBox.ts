/** Seven-segment score digits on a dark surface. */
export const scoreDigitColors = { me: '#FF4D58', opp: '#2FDC6E' };

/** Gradient stops, top to bottom, and the glow around a lit panel. */
export const scorePanelColors = {
  me: {
    unlit: ['#A81822', '#6B0C13'],
    lit: ['#D92632', '#93121B'],
    glow: '0 0 28px rgba(229, 48, 60, 0.4)',
  },
  opp: {
    unlit: ['#0C7436', '#064720'],
    lit: ['#0F8742', '#0A6630'],
    glow: '0 0 28px rgba(23, 178, 82, 0.35)',
  },
} as const;

export const scoringBoxColors = {
  clockFace: '#000000',
  onPanel: '#FFFFFF',
  panelInset: 'rgba(0, 0, 0, 0.28)',
  lampGlow: '0 0 14px 2px rgba(255, 255, 255, 0.7)',
};

export const penaltyCardColors = { yellow: '#FFD60A', red: '#FF3B30' };
