export const conditions = {
 "conditions": {
  "title": "Condizioni",
  "localTime": "ora locale",
  "unavailable": "Condizioni non disponibili",
  "quantities": {
   "airTempC": "Aria",
   "windKmh": "Vento",
   "waveHeightM": "Onde",
   "swellHeightM": "Mare lungo",
   "seaTempC": "Acqua",
   "airVisibilityKm": "Visibilità in superficie"
  },
  "visibility": "Visibilità",
  "median_one": "Visibilità sott’acqua: {{count}} registrazione negli ultimi {{days}} giorni",
  "median_other": "Visibilità sott’acqua: mediana di {{count}} registrazioni negli ultimi {{days}} giorni",
  "noMedian": "Visibilità sott’acqua: nessuna registrazione negli ultimi {{days}} giorni",
  "sources": {
   "centre": "{{name}}",
   "editor": "Redazione della guida",
   "station": "{{name}} (stazione)",
   "sample": "Dati di esempio"
  },
  "origins": {
   "reading": "{{source}}, rilevazione: {{time}}",
   "forecast": "{{source}}, previsione pubblicata: {{time}}"
  },
  "noReadings": "Di recente nessuno ha segnalato meteo o stato del mare qui.",
  "outlook": "Prossime {{hours}} ore",
  "noForecast": "Nessuna previsione pubblicata per le prossime {{hours}} ore.",
  "updated": "Aggiornato: {{time}}",
  "use": "Usa queste condizioni"
 },
 "tide": {
  "title": "Altezza di marea",
  "readout": "Marea {{height}} · {{time}}",
  "turns": {
   "high": "Alta",
   "low": "Bassa"
  },
  "turnAt": {
   "high": "Alta marea di {{height}}: {{time}}.",
   "low": "Bassa marea di {{height}}: {{time}}."
  },
  "gauge": "Marea prevista dal mareografo di {{name}}",
  "gaugeAway": "Marea prevista dal mareografo di {{name}}, a {{distance}}",
  "unnamedGauge": "Marea prevista dalle costanti della redazione della guida",
  "correctedFor": "Corretta per {{place}}",
  "caution": "L’altezza di marea non prevede la corrente. Non adatta alla navigazione.",
  "showCredit": "Fonte dei dati di marea",
  "none": "Nessun mareografo copre questo sito."
 },
 "tideForm": {
  "title": "Costanti di marea",
  "add": "Aggiungi costanti",
  "edit": "Modifica costanti",
  "remove": "Rimuovi costanti",
  "constituents": "Componenti",
  "tableHint": "Una per riga: nome, ampiezza in metri e fase di Greenwich in gradi, ad es. M2 0.557 10.6",
  "datum": "Livello medio del mare sullo zero idrografico, in metri",
  "gaugeName": "Mareografo",
  "gaugeLat": "Latitudine del mareografo",
  "gaugeLon": "Longitudine del mareografo",
  "correction": "Mantieni la correzione per {{place}}",
  "credit": "Fonte e licenza",
  "count": "Inserisci da 1 a {{max}} componenti.",
  "problems": {
   "name": "La riga {{line}} non inizia con una componente nota.",
   "figures": "La riga {{line}} richiede un’ampiezza fino a 10 metri e una fase fino a 360 gradi, e nient’altro.",
   "repeated": "La riga {{line}} ripete una componente."
  }
 },
 "reporting": {
  "title": "Pubblica condizioni",
  "intro": "I sub lo vedono nei siti di {{name}}. Compila solo ciò che sai.",
  "destination": "Destinazione",
  "kind": "Tipo di bollettino",
  "kinds": {
   "reading": "Rilevazione",
   "forecast": "Previsione"
  },
  "site": "Sito",
  "allOf": "{{name}} (tutti i siti)",
  "date": "Data",
  "time": "Ora locale",
  "post": "Pubblica",
  "posted": "Pubblicato",
  "recent": "Ultimi bollettini",
  "noneYet": "Nell’ultimo giorno non è stato pubblicato nulla.",
  "rows": {
   "reading": "Rilevazione, {{time}}",
   "forecast": "Previsione: {{time}}"
  },
  "withdraw": "Ritira",
  "withdrawNamed": "Ritira: {{title}}",
  "withdrawTitle": "Ritirare questo bollettino?"
 },
 "stations": {
  "title": "Chiavi delle stazioni",
  "purpose": "Fai pubblicare la tua stazione meteo",
  "intro": "Una stazione invia rilevazioni e previsioni a POST /stations/reports su questo server, con la sua chiave come token Bearer.",
  "name": "Nome della stazione",
  "nameHint": "I sub lo vedono accanto alle sue rilevazioni.",
  "add": "Crea una chiave",
  "shownOnce": "Copia ora la chiave di {{name}}. Non verrà più mostrata.",
  "none": "Ancora nessuna stazione",
  "added": "Aggiunta: {{date}}",
  "lastPost": "Ultimo invio: {{time}}",
  "neverPosted": "Ancora nessun invio",
  "revoke": "Revoca",
  "revokeNamed": "Revoca la chiave di {{name}}",
  "revokeTitle": "Revocare la chiave di {{name}}?",
  "revokeMessage": "La stazione non potrà più pubblicare e i suoi bollettini verranno ritirati."
 },
 "refusals": {
  "STATION_LIMIT": "Puoi avere {{limit}} chiavi. Revocane una prima di aggiungerne un’altra."
 },
 "validation": {
  "noMeasurement": "Inserisci almeno un valore.",
  "readingTime": "Una rilevazione deve essere delle ultime 24 ore.",
  "forecastTime": "Scegli un orario entro le prossime 72 ore.",
  "siteElsewhere": "Questo sito non è nella destinazione.",
  "tideConstituent": "Non è una componente di marea nota.",
  "tideRepeated": "Una componente compare due volte."
 }
};
