import { z } from 'zod';
import { FENCERS, type Fencer } from './touch';

export const CARD_COLORS = ['yellow', 'red'] as const;
export type CardColor = (typeof CARD_COLORS)[number];

export const penaltyCardSchema = z.object({
  /** The penalised fencer. */
  fencer: z.enum(FENCERS),
  color: z.enum(CARD_COLORS),
  /** The bout's touch count after the card, which orders cards among touches for undo. */
  touchCount: z.int().min(0),
});
export type PenaltyCard = z.infer<typeof penaltyCardSchema>;

/** After any card, that fencer's next card is red (t.162, t.165). */
export function canReceiveYellowCard(cards: readonly PenaltyCard[], fencer: Fencer): boolean {
  return cards.every((card) => card.fencer !== fencer);
}

export function countCards(
  cards: readonly PenaltyCard[],
  fencer: Fencer,
  color: CardColor,
): number {
  return cards.filter((card) => card.fencer === fencer && card.color === color).length;
}
