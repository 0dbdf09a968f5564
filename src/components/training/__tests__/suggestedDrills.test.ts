import { TEMPLATE_TYPES } from '../../../domain/training/template';
import { templateDraftSchema } from '../../../domain/training/templateDraft';
import { createSuggestedDrills } from '../suggestedDrills';

describe('createSuggestedDrills', () => {
  it.each(TEMPLATE_TYPES)('suggests two %s drills', (type) => {
    expect(createSuggestedDrills().filter((drill) => drill.type === type)).toHaveLength(2);
  });

  it.each(createSuggestedDrills())('keeps $name within the template limits', (drill) => {
    expect(templateDraftSchema.parse(drill)).toEqual(drill);
  });
});
