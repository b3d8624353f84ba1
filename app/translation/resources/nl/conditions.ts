export const conditions = {
 "conditions": {
  "title": "Omstandigheden",
  "localTime": "lokale tijd",
  "unavailable": "Omstandigheden niet beschikbaar",
  "quantities": {
   "airTempC": "Lucht",
   "windKmh": "Wind",
   "waveHeightM": "Golven",
   "swellHeightM": "Deining",
   "seaTempC": "Water",
   "airVisibilityKm": "Zicht boven water"
  },
  "visibility": "Zicht",
  "median_one": "Zicht onder water: {{count}} log in de laatste {{days}} dagen",
  "median_other": "Zicht onder water: mediaan van {{count}} logs in de laatste {{days}} dagen",
  "noMedian": "Zicht onder water: geen logs in de laatste {{days}} dagen",
  "sources": {
   "centre": "{{name}}",
   "editor": "Redactie van de gids",
   "station": "{{name}} (station)",
   "sample": "Voorbeeldgegevens"
  },
  "origins": {
   "reading": "{{source}}, meting: {{time}}",
   "forecast": "{{source}}, verwachting geplaatst: {{time}}"
  },
  "noReadings": "Niemand heeft hier onlangs het weer of de zee gemeld.",
  "outlook": "Komende {{hours}} uur",
  "noForecast": "Er is geen verwachting voor de komende {{hours}} uur.",
  "updated": "Bijgewerkt: {{time}}",
  "use": "Omstandigheden overnemen"
 },
 "tide": {
  "title": "Getijhoogte",
  "readout": "Getij {{height}} · {{time}}",
  "turns": {
   "high": "Hoog",
   "low": "Laag"
  },
  "turnAt": {
   "high": "Hoogwater van {{height}} op {{time}}.",
   "low": "Laagwater van {{height}} op {{time}}."
  },
  "gauge": "Getij voorspeld met meetpunt {{name}}",
  "gaugeAway": "Getij voorspeld met meetpunt {{name}}, op {{distance}}",
  "unnamedGauge": "Getij voorspeld met constanten van de redactie van de gids",
  "correctedFor": "Gecorrigeerd voor {{place}}",
  "caution": "De getijhoogte voorspelt de stroming niet. Niet voor navigatie.",
  "showCredit": "Bron van de getijgegevens",
  "none": "Voor deze duikstek is er geen getijmeetpunt."
 },
 "tideForm": {
  "title": "Getijconstanten",
  "add": "Constanten toevoegen",
  "edit": "Constanten bewerken",
  "remove": "Constanten verwijderen",
  "constituents": "Componenten",
  "tableHint": "Eén per regel: naam, amplitude in meters en Greenwich-fase in graden, zoals M2 0.557 10.6",
  "datum": "Gemiddeld zeeniveau boven het reductievlak, in meters",
  "gaugeName": "Meetpunt",
  "gaugeLat": "Breedtegraad meetpunt",
  "gaugeLon": "Lengtegraad meetpunt",
  "correction": "Correctie voor {{place}} houden",
  "credit": "Bron en licentie",
  "count": "Vul 1 tot {{max}} componenten in.",
  "problems": {
   "name": "Regel {{line}} begint niet met een bekende component.",
   "figures": "Regel {{line}} heeft een amplitude tot 10 meter en een fase tot 360 graden nodig, en verder niets.",
   "repeated": "Regel {{line}} herhaalt een component."
  }
 },
 "reporting": {
  "title": "Omstandigheden melden",
  "intro": "Duikers zien dit bij de duikstekken van {{name}}. Vul alleen in wat je weet.",
  "destination": "Bestemming",
  "kind": "Soort melding",
  "kinds": {
   "reading": "Meting nu",
   "forecast": "Verwachting"
  },
  "site": "Duikstek",
  "allOf": "Heel {{name}}",
  "date": "Datum",
  "time": "Lokale tijd",
  "post": "Plaatsen",
  "posted": "Geplaatst",
  "recent": "Laatste meldingen",
  "noneYet": "De afgelopen dag is er niets geplaatst.",
  "rows": {
   "reading": "Meting, {{time}}",
   "forecast": "Verwachting voor {{time}}"
  },
  "withdraw": "Intrekken",
  "withdrawNamed": "Intrekken: {{title}}",
  "withdrawTitle": "Deze melding intrekken?"
 },
 "stations": {
  "title": "Stationssleutels",
  "purpose": "Laat je eigen weerstation melden",
  "intro": "Een station stuurt metingen en verwachtingen naar POST /stations/reports op deze server, met zijn sleutel als bearer-token.",
  "name": "Naam van het station",
  "nameHint": "Duikers zien die naast de metingen van het station.",
  "add": "Sleutel maken",
  "shownOnce": "Kopieer nu de sleutel voor {{name}}. Hij wordt niet opnieuw getoond.",
  "none": "Nog geen stations",
  "added": "Toegevoegd op {{date}}",
  "lastPost": "Laatste melding: {{time}}",
  "neverPosted": "Nog niets gemeld",
  "revoke": "Intrekken",
  "revokeNamed": "Sleutel van {{name}} intrekken",
  "revokeTitle": "Sleutel van {{name}} intrekken?",
  "revokeMessage": "Het station kan niets meer melden en zijn meldingen worden ingetrokken."
 },
 "refusals": {
  "STATION_LIMIT": "Je kunt {{limit}} stationssleutels hebben. Trek er eerst een in."
 },
 "validation": {
  "noMeasurement": "Vul minstens één waarde in.",
  "readingTime": "Een meting moet van de laatste 24 uur zijn.",
  "forecastTime": "Kies een tijd binnen de komende 72 uur.",
  "siteElsewhere": "Deze duikstek ligt niet in de bestemming.",
  "tideConstituent": "Dit is geen bekende getijcomponent.",
  "tideRepeated": "Een component staat er twee keer in."
 }
};
