export const logbook = {
  logbook: {
    dive: 'Immersione',
    add: 'Nuova immersione',
    edit: 'Modifica immersione',
    empty: 'Nessuna immersione registrata',
    totals_one: '{{count}} immersione · {{time}} sott’acqua',
    totals_other: '{{count}} immersioni · {{time}} sott’acqua',
    rowVisibility: 'visibilità {{visibility}}',
    pending: 'da sincronizzare',
    refused: 'Non sincronizzata: apri e correggi',
    refusals_one:
      'Il server non ha accettato {{count}} immersione. Resta su questo dispositivo ed è segnalata qui sotto.',
    refusals_other:
      'Il server non ha accettato {{count}} immersioni. Restano su questo dispositivo e sono segnalate qui sotto.',
    pendingDeletions_one: '{{count}} eliminazione da sincronizzare',
    pendingDeletions_other: '{{count}} eliminazioni da sincronizzare',
    export: 'Esporta logbook',
    exportHint:
      'Tutte le immersioni in un foglio di calcolo (CSV), in unità metriche.',
    exportUnsynced: 'Le modifiche non ancora sincronizzate sono escluse.',
    download: 'Salva foglio di calcolo',
    missing: 'Questa immersione non è nel tuo logbook.',
    delete: 'Elimina immersione',
    deleteTitle: 'Eliminare questa immersione?',
    deleteMessage:
      'Viene rimossa da tutti i tuoi dispositivi. L’operazione è definitiva.',
    date: 'Data',
    entryTime: 'Ora di ingresso',
    site: 'Sito dalla guida',
    divedBefore: 'Nel tuo logbook',
    siteText: 'Oppure scrivi il sito',
    bottomTime: 'Tempo di fondo',
    minutes: 'min',
    maxDepth: 'Prof. max',
    waterTemp: 'Temp. dell’acqua',
    visibility: 'Visibilità',
    current: 'Corrente',
    currents: {
      none: 'Assente',
      light: 'Leggera',
      moderate: 'Moderata',
      strong: 'Forte',
    },
    conditionsNote: 'Nota sulle condizioni',
    notes: 'Compagno e note',
    notesHint: 'Con chi eri in acqua e altro da ricordare.',
  },
  refusals: {
    LOGBOOK_FULL: 'Questo logbook ha raggiunto il limite di voci.',
  },
  validation: {
    diveSite: 'Scegli un sito dalla guida o scrivine il nome.',
    diveSiteGone:
      'Quel sito non è più nella guida. Scegline un altro o scrivine il nome.',
    diveInFuture: 'La data non può essere futura.',
  },
};
