export const logbook = {
 "logbook": {
  "dive": "Duik",
  "add": "Duik toevoegen",
  "edit": "Duik bewerken",
  "empty": "Geen duiken gelogd",
  "totals_one": "{{count}} duik · {{time}} bodemtijd",
  "totals_other": "{{count}} duiken · {{time}} bodemtijd",
  "rowVisibility": "zicht {{visibility}}",
  "pending": "wacht op sync",
  "refused": "Niet gesynchroniseerd: open en herstel",
  "refusals_one": "De server heeft {{count}} duik niet geaccepteerd. Die blijft op dit apparaat en is hieronder gemarkeerd.",
  "refusals_other": "De server heeft {{count}} duiken niet geaccepteerd. Die blijven op dit apparaat en zijn hieronder gemarkeerd.",
  "pendingDeletions_one": "{{count}} verwijdering wacht op sync",
  "pendingDeletions_other": "{{count}} verwijderingen wachten op sync",
  "export": "Logboek exporteren",
  "exportHint": "Alle duiken in één spreadsheet (CSV), in metrische eenheden.",
  "exportUnsynced": "Wijzigingen die nog niet zijn gesynchroniseerd ontbreken.",
  "download": "Spreadsheet opslaan",
  "missing": "Deze duik staat niet in je logboek.",
  "delete": "Duik verwijderen",
  "deleteTitle": "Deze duik verwijderen?",
  "deleteMessage": "Hij verdwijnt van al je apparaten. Dit is definitief.",
  "date": "Datum",
  "entryTime": "Tijd te water",
  "site": "Duikstek uit de gids",
  "divedBefore": "In je logboek",
  "siteText": "Of typ de duikstek",
  "bottomTime": "Bodemtijd",
  "minutes": "min",
  "maxDepth": "Max. diepte",
  "waterTemp": "Watertemperatuur",
  "visibility": "Zicht",
  "current": "Stroming",
  "currents": {
   "none": "Geen",
   "light": "Licht",
   "moderate": "Matig",
   "strong": "Sterk"
  },
  "conditionsNote": "Notitie bij omstandigheden",
  "notes": "Buddynotitie",
  "notesHint": "Met wie je dook, en wat je verder wilt onthouden."
 },
 "refusals": {
  "LOGBOOK_FULL": "Dit logboek heeft het maximale aantal duiken bereikt."
 },
 "validation": {
  "diveSite": "Kies een duikstek uit de gids of typ de naam.",
  "diveSiteGone": "Die duikstek staat niet meer in de gids. Kies een andere of typ de naam.",
  "diveInFuture": "De datum kan niet in de toekomst liggen."
 }
};
