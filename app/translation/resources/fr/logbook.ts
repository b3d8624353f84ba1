export const logbook = {
 "logbook": {
  "dive": "Plongée",
  "add": "Nouvelle plongée",
  "edit": "Modifier la plongée",
  "empty": "Aucune plongée notée",
  "totals_one": "{{count}} plongée · {{time}} d’immersion",
  "totals_other": "{{count}} plongées · {{time}} d’immersion",
  "rowVisibility": "visibilité {{visibility}}",
  "pending": "à synchroniser",
  "refused": "Non synchronisée : à corriger",
  "refusals_one": "Le serveur a refusé {{count}} plongée. Elle reste sur cet appareil et est signalée ci-dessous.",
  "refusals_other": "Le serveur a refusé {{count}} plongées. Elles restent sur cet appareil et sont signalées ci-dessous.",
  "pendingDeletions_one": "{{count}} suppression à synchroniser",
  "pendingDeletions_other": "{{count}} suppressions à synchroniser",
  "export": "Exporter le carnet",
  "exportHint": "Toutes les plongées dans un tableur (CSV), en unités métriques.",
  "exportUnsynced": "Les modifications non synchronisées n’y figurent pas.",
  "download": "Enregistrer le tableur",
  "missing": "Cette plongée n’est pas dans votre carnet.",
  "delete": "Supprimer la plongée",
  "deleteTitle": "Supprimer cette plongée ?",
  "deleteMessage": "Elle sera retirée de tous vos appareils. C’est définitif.",
  "date": "Date",
  "entryTime": "Mise à l’eau",
  "site": "Site du guide",
  "divedBefore": "Dans votre carnet",
  "siteText": "Ou saisissez le site",
  "bottomTime": "Durée d’immersion",
  "minutes": "min",
  "maxDepth": "Prof. max.",
  "waterTemp": "Température de l’eau",
  "visibility": "Visibilité",
  "current": "Courant",
  "currents": {
   "none": "Aucun",
   "light": "Faible",
   "moderate": "Moyen",
   "strong": "Fort"
  },
  "conditionsNote": "Note sur les conditions",
  "notes": "Binôme et notes",
  "notesHint": "Avec qui vous avez plongé, et tout ce que vous voulez retenir."
 },
 "refusals": {
  "LOGBOOK_FULL": "Ce carnet a atteint son nombre maximal d’entrées."
 },
 "validation": {
  "diveSite": "Choisissez un site du guide ou saisissez son nom.",
  "diveSiteGone": "Ce site n’est plus dans le guide. Choisissez-en un autre ou saisissez son nom.",
  "diveInFuture": "La date ne peut pas être dans le futur."
 }
};
