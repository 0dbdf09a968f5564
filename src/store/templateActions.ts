import { toTimestamp } from '../domain/fields';
import type { Template } from '../domain/training/template';
import { createTemplate } from '../domain/training/templateDraft';
import { createCopyName } from '../domain/training/templateList';
import type { SlotWriter } from '../services/repository/SlotWriter';
import { runAction, type ActionContext } from './actionContext';
import { updateLogs } from './updateLogs';

export interface TemplateActions {
  saveTemplate(template: Template): Promise<boolean>;
  /** Stores a copy under a numbered name. */
  duplicateTemplate(template: Template): Promise<boolean>;
  /** Keeps the template's logs, with `templateId` null. */
  deleteTemplate(templateId: string): Promise<boolean>;
}

export function createTemplateActions(context: ActionContext): TemplateActions {
  const { logbook } = context.stores;

  async function storeTemplate(writer: SlotWriter, template: Template): Promise<void> {
    await writer.templates.saveRecord(template);
    logbook.setState({ templates: writer.templates.getRecords() });
  }

  return {
    saveTemplate: (template) => runAction(context, (writer) => storeTemplate(writer, template)),

    duplicateTemplate: (template) =>
      runAction(context, (writer) => {
        const name = createCopyName(template.name, logbook.getState().templates);
        const createdAt = toTimestamp(context.clock.getTimeMs());
        const metadata = { id: context.generateId(), createdAt, updatedAt: createdAt };
        const copy = createTemplate({ ...template, name }, metadata, context.generateId);
        return storeTemplate(writer, copy);
      }),

    deleteTemplate: (templateId) =>
      runAction(context, async (writer) => {
        const { logs } = logbook.getState();
        const unlinkedLogs = logs
          .filter((log) => log.kind === 'training' && log.templateId === templateId)
          .map((log) => ({ ...log, templateId: null }));
        await updateLogs(writer, logbook, unlinkedLogs);
        await writer.templates.deleteRecord(templateId);
        logbook.setState({ templates: writer.templates.getRecords() });
      }),
  };
}
