interface ModelLog {
  durationMin: number;
  opponentName: string | null;
  templateId: string | null;
  gearIds: string[];
}

/** The expected behaviour of the logbook, without paging, queues or storage. */
export class ReferenceModel {
  logsById: Record<string, ModelLog> = {};
  opponentNames = new Set<string>();
  templateIds = new Set<string>();
  gearIds = new Set<string>();

  saveLog(id: string, log: ModelLog) {
    const opponentName = log.opponentName?.trim().toLowerCase() ?? null;
    if (opponentName) this.opponentNames.add(opponentName);
    this.logsById[id] = {
      durationMin: log.durationMin,
      opponentName,
      templateId: this.templateIds.has(log.templateId) ? log.templateId : null,
      gearIds: log.gearIds.filter((gearId) => this.gearIds.has(gearId)),
    };
  }

  deleteLog(id: string) {
    delete this.logsById[id];
  }

  deleteGearItem(id: string) {
    this.gearIds.delete(id);
    for (const log of Object.values(this.logsById))
      log.gearIds = log.gearIds.filter((gearId) => gearId !== id);
  }

  deleteTemplate(id: string) {
    this.templateIds.delete(id);
    for (const log of Object.values(this.logsById)) {
      if (log.templateId === id) log.templateId = null;
    }
  }

  mergeOpponents(sourceName: string, targetName: string) {
    this.opponentNames.delete(sourceName);
    for (const log of Object.values(this.logsById)) {
      if (log.opponentName === sourceName) log.opponentName = targetName;
    }
  }

  deleteAllData() {
    Object.assign(this, new ReferenceModel());
  }
}
