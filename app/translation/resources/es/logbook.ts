export const logbook = {
 "logbook": {
  "dive": "Inmersión",
  "add": "Añadir inmersión",
  "edit": "Editar inmersión",
  "empty": "No hay inmersiones anotadas",
  "totals_one": "{{count}} inmersión · {{time}} de tiempo de fondo",
  "totals_other": "{{count}} inmersiones · {{time}} de tiempo de fondo",
  "rowVisibility": "visibilidad {{visibility}}",
  "pending": "por sincronizar",
  "refused": "Sin sincronizar: abre y corrige",
  "refusals_one": "El servidor no ha aceptado {{count}} inmersión. Se guarda en este dispositivo y está marcada abajo.",
  "refusals_other": "El servidor no ha aceptado {{count}} inmersiones. Se guardan en este dispositivo y están marcadas abajo.",
  "pendingDeletions_one": "{{count}} eliminación por sincronizar",
  "pendingDeletions_other": "{{count}} eliminaciones por sincronizar",
  "export": "Exportar diario",
  "exportHint": "Todas las inmersiones en una hoja de cálculo (CSV), en unidades métricas.",
  "exportUnsynced": "No se incluyen los cambios aún sin sincronizar.",
  "download": "Guardar hoja de cálculo",
  "missing": "Esta inmersión no está en tu diario.",
  "delete": "Eliminar inmersión",
  "deleteTitle": "¿Eliminar esta inmersión?",
  "deleteMessage": "Se quita de todos tus dispositivos. No se puede deshacer.",
  "date": "Fecha",
  "entryTime": "Hora de entrada",
  "site": "Punto de la guía",
  "divedBefore": "En tu diario",
  "siteText": "O escribe el punto",
  "bottomTime": "Tiempo de fondo",
  "minutes": "min",
  "maxDepth": "Prof. máx.",
  "waterTemp": "Temperatura del agua",
  "visibility": "Visibilidad",
  "current": "Corriente",
  "currents": {
   "none": "Nula",
   "light": "Suave",
   "moderate": "Moderada",
   "strong": "Fuerte"
  },
  "conditionsNote": "Nota sobre las condiciones",
  "notes": "Compañero y notas",
  "notesHint": "Con quién buceaste y lo que quieras recordar."
 },
 "refusals": {
  "LOGBOOK_FULL": "Este diario ha alcanzado su límite de entradas."
 },
 "validation": {
  "diveSite": "Elige un punto de la guía o escribe su nombre.",
  "diveSiteGone": "Ese punto ya no está en la guía. Elige otro o escribe su nombre.",
  "diveInFuture": "La fecha no puede ser futura."
 }
};
