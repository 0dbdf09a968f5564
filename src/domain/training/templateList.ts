import type { Log } from '../log/log';
import { compareText, getMatchKey, truncateText } from '../text';
import {
  MAX_TEMPLATE_NAME_LENGTH,
  TEMPLATE_TYPES,
  type Template,
  type TemplateType,
} from './template';

const COPY_SUFFIX = / \(\d{1,2}\)$/;

interface TemplateGroup {
  type: TemplateType;
  templates: Template[];
}

/** Returns the types that have templates, each with its templates sorted by name. */
export function groupTemplatesByType(templates: readonly Template[]): TemplateGroup[] {
  const sortedTemplates = [...templates].sort((first, second) =>
    compareText(first.name, second.name),
  );
  return TEMPLATE_TYPES.map((type) => ({
    type,
    templates: sortedTemplates.filter((template) => template.type === type),
  })).filter((group) => group.templates.length > 0);
}

/** Maps a template id to the `startedAt` of its newest log. `logs` is sorted newest first. */
export function findLastRunTimestamps(
  logs: readonly Log[],
  templateCount: number,
): Map<string, string> {
  const timestampsById = new Map<string, string>();
  for (const log of logs) {
    if (log.kind !== 'training' || log.templateId === null) continue;
    if (!timestampsById.has(log.templateId)) timestampsById.set(log.templateId, log.startedAt);
    if (timestampsById.size === templateCount) break;
  }
  return timestampsById;
}

/** Returns "Ladder (2)" or the next unused number, shortening `name` to fit the length limit. */
export function createCopyName(name: string, templates: readonly Template[]): string {
  const usedKeys = new Set(templates.map((template) => getMatchKey(template.name)));
  const baseName = name.replace(COPY_SUFFIX, '');
  for (let copyNumber = 2; ; copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const copyName = truncateText(baseName, MAX_TEMPLATE_NAME_LENGTH - suffix.length) + suffix;
    if (!usedKeys.has(getMatchKey(copyName))) return copyName;
  }
}
