export const conditions = {
  conditions: {
    title: 'Bedingungen',
    localTime: 'Ortszeit',
    unavailable: 'Bedingungen nicht verfügbar',
    quantities: {
      airTempC: 'Luft',
      windKmh: 'Wind',
      waveHeightM: 'Wellen',
      swellHeightM: 'Dünung',
      seaTempC: 'Wasser',
      airVisibilityKm: 'Sicht über Wasser',
    },
    visibility: 'Sichtweite',
    median_one:
      'Sicht unter Wasser: {{count}} Logeintrag der letzten {{days}} Tage',
    median_other:
      'Sicht unter Wasser: Median aus {{count}} Logeinträgen der letzten {{days}} Tage',
    noMedian:
      'Sicht unter Wasser: keine Logeinträge in den letzten {{days}} Tagen',
    sources: {
      centre: '{{name}}',
      editor: 'Guide-Redaktion',
      station: '{{name}} (Station)',
      sample: 'Beispieldaten',
    },
    origins: {
      reading: '{{source}}, Messung: {{time}}',
      forecast: '{{source}}, Vorhersage erstellt: {{time}}',
    },
    noReadings: 'Zuletzt hat hier niemand Wetter oder Seegang gemeldet.',
    outlook: 'Nächste {{hours}} Stunden',
    noForecast: 'Für die nächsten {{hours}} Stunden gibt es keine Vorhersage.',
    updated: 'Stand: {{time}}',
    use: 'Bedingungen übernehmen',
  },
  tide: {
    title: 'Gezeitenhöhe',
    readout: 'Tide {{height}} · {{time}}',
    turns: {
      high: 'Hoch',
      low: 'Niedrig',
    },
    turnAt: {
      high: 'Hochwasser mit {{height}}: {{time}}.',
      low: 'Niedrigwasser mit {{height}}: {{time}}.',
    },
    gauge: 'Gezeiten berechnet für den Pegel {{name}}',
    gaugeAway:
      'Gezeiten berechnet für den Pegel {{name}}, {{distance}} entfernt',
    unnamedGauge: 'Gezeiten berechnet aus Konstanten der Guide-Redaktion',
    correctedFor: 'Korrigiert für {{place}}',
    caution:
      'Die Gezeitenhöhe sagt nichts über die Strömung. Nicht zur Navigation geeignet.',
    showCredit: 'Quelle der Gezeitendaten',
    none: 'Für diesen Tauchplatz gibt es keinen Pegel.',
  },
  tideForm: {
    title: 'Gezeitenkonstanten',
    add: 'Konstanten hinzufügen',
    edit: 'Konstanten bearbeiten',
    remove: 'Konstanten entfernen',
    constituents: 'Partialtiden',
    tableHint:
      'Eine pro Zeile: Name, Amplitude in Metern und Greenwich-Phase in Grad, z. B. M2 0.557 10.6',
    datum: 'Mittlerer Meeresspiegel über Seekartennull, in Metern',
    gaugeName: 'Pegel',
    gaugeLat: 'Breitengrad des Pegels',
    gaugeLon: 'Längengrad des Pegels',
    correction: 'Korrektur für {{place}} behalten',
    credit: 'Quelle und Lizenz',
    count: 'Gib 1 bis {{max}} Partialtiden ein.',
    problems: {
      name: 'Zeile {{line}} beginnt nicht mit einer bekannten Partialtide.',
      figures:
        'Zeile {{line}} braucht eine Amplitude bis 10 Meter und eine Phase bis 360 Grad, sonst nichts.',
      repeated: 'Zeile {{line}} wiederholt eine Partialtide.',
    },
  },
  reporting: {
    title: 'Bedingungen melden',
    intro:
      'Taucher sehen das bei den Tauchplätzen von {{name}}. Trage nur ein, was du weißt.',
    destination: 'Reiseziel',
    kind: 'Art der Meldung',
    kinds: {
      reading: 'Messung',
      forecast: 'Vorhersage',
    },
    site: 'Tauchplatz',
    allOf: 'Ganz {{name}}',
    date: 'Datum',
    time: 'Ortszeit',
    post: 'Melden',
    posted: 'Gemeldet',
    recent: 'Letzte Meldungen',
    noneYet: 'In den letzten 24 Stunden wurde nichts gemeldet.',
    rows: {
      reading: 'Messung, {{time}}',
      forecast: 'Vorhersage für {{time}}',
    },
    withdraw: 'Zurückziehen',
    withdrawNamed: 'Zurückziehen: {{title}}',
    withdrawTitle: 'Diese Meldung zurückziehen?',
  },
  stations: {
    title: 'Stationsschlüssel',
    purpose: 'Lass deine eigene Wetterstation melden',
    intro:
      'Eine Station sendet Messungen und Vorhersagen an POST /stations/reports auf diesem Server, mit ihrem Schlüssel als Bearer-Token.',
    name: 'Name der Station',
    nameHint: 'Taucher sehen ihn neben den Messungen der Station.',
    add: 'Schlüssel erstellen',
    shownOnce:
      'Kopiere jetzt den Schlüssel für {{name}}. Er wird nicht noch einmal angezeigt.',
    none: 'Noch keine Stationen',
    added: 'Hinzugefügt: {{date}}',
    lastPost: 'Letzte Meldung: {{time}}',
    neverPosted: 'Noch keine Meldung',
    revoke: 'Widerrufen',
    revokeNamed: 'Schlüssel von {{name}} widerrufen',
    revokeTitle: 'Schlüssel von {{name}} widerrufen?',
    revokeMessage:
      'Die Station kann nichts mehr melden, und ihre Meldungen werden zurückgezogen.',
  },
  refusals: {
    STATION_LIMIT:
      'Du kannst {{limit}} Stationsschlüssel haben. Widerrufe zuerst einen.',
  },
  validation: {
    noMeasurement: 'Gib mindestens einen Wert ein.',
    readingTime: 'Eine Messung muss aus den letzten 24 Stunden stammen.',
    forecastTime: 'Wähle eine Zeit in den nächsten 72 Stunden.',
    siteElsewhere: 'Dieser Tauchplatz gehört nicht zum Reiseziel.',
    tideConstituent: 'Das ist keine bekannte Partialtide.',
    tideRepeated: 'Eine Partialtide ist doppelt aufgeführt.',
  },
};
