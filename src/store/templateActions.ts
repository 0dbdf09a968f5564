import type { Template } from '../domain/training/template';
import { runAction, type ActionContext } from './actionContext';
import { updateLogs } from './updateLogs';

export interface TemplateActions {
  saveTemplate(template: Template): Promise<boolean>;
  /** Keeps the template's logs, with `templateId` null. */
  deleteTemplate(templateId: string): Promise<boolean>;
}

export function createTemplateActions(context: ActionContext): TemplateActions {
  const { logbook } = context.stores;
  return {
    saveTemplate: (template) =>
      runAction(context, async (writer) => {
        await writer.templates.saveRecord(template);
        logbook.setState({ templates: writer.templates.getRecords() });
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
