export const logbook = {
  logbook: {
    dive: 'Tauchgang',
    add: 'Neuer Tauchgang',
    edit: 'Tauchgang bearbeiten',
    empty: 'Keine Tauchgänge geloggt',
    totals_one: '{{count}} Tauchgang · {{time}} Grundzeit',
    totals_other: '{{count}} Tauchgänge · {{time}} Grundzeit',
    rowVisibility: 'Sicht {{visibility}}',
    pending: 'Sync ausstehend',
    refused: 'Nicht synchronisiert: bitte öffnen',
    refusals_one:
      'Der Server hat {{count}} Tauchgang nicht angenommen. Er bleibt auf diesem Gerät und ist unten markiert.',
    refusals_other:
      'Der Server hat {{count}} Tauchgänge nicht angenommen. Sie bleiben auf diesem Gerät und sind unten markiert.',
    pendingDeletions_one: '{{count}} Löschung noch nicht synchronisiert',
    pendingDeletions_other: '{{count}} Löschungen noch nicht synchronisiert',
    export: 'Logbuch exportieren',
    exportHint:
      'Alle Tauchgänge in einer Tabelle (CSV), in metrischen Einheiten.',
    exportUnsynced: 'Noch nicht synchronisierte Änderungen fehlen darin.',
    download: 'Tabelle speichern',
    missing: 'Dieser Tauchgang steht nicht in deinem Logbuch.',
    delete: 'Tauchgang löschen',
    deleteTitle: 'Diesen Tauchgang löschen?',
    deleteMessage:
      'Er wird von all deinen Geräten entfernt. Das ist endgültig.',
    date: 'Datum',
    entryTime: 'Einstiegszeit',
    site: 'Tauchplatz aus dem Guide',
    divedBefore: 'In deinem Logbuch',
    siteText: 'Oder Tauchplatz eintippen',
    bottomTime: 'Grundzeit',
    minutes: 'min',
    maxDepth: 'Max. Tiefe',
    waterTemp: 'Wassertemperatur',
    visibility: 'Sichtweite',
    current: 'Strömung',
    currents: {
      none: 'Keine',
      light: 'Leicht',
      moderate: 'Mittel',
      strong: 'Stark',
    },
    conditionsNote: 'Notiz zu den Bedingungen',
    notes: 'Buddy-Notiz',
    notesHint: 'Mit wem du getaucht bist und was du dir sonst merken willst.',
  },
  refusals: {
    LOGBOOK_FULL: 'Dieses Logbuch hat die Höchstzahl an Einträgen erreicht.',
  },
  validation: {
    diveSite:
      'Wähle einen Tauchplatz aus dem Guide oder tippe seinen Namen ein.',
    diveSiteGone:
      'Dieser Tauchplatz steht nicht mehr im Guide. Wähle einen anderen oder tippe seinen Namen ein.',
    diveInFuture: 'Das Datum darf nicht in der Zukunft liegen.',
  },
};
