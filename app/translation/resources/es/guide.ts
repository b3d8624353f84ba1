export const guide = {
 "guide": {
  "destination": "Destino",
  "site": "Punto de buceo",
  "search": "Lugar, punto, país o animal",
  "places": "Lugares",
  "month": "Mes",
  "level": "Nivel",
  "bestMonths": "Mejores meses",
  "bestIn": "Mejor: {{months}}",
  "allYear": "Todo el año",
  "sitesCaption_one": "punto",
  "sitesCaption_other": "puntos",
  "siteCount_one": "{{count}} punto de buceo",
  "siteCount_other": "{{count}} puntos de buceo",
  "destinationCount_one": "{{count}} destino",
  "destinationCount_other": "{{count}} destinos",
  "corrected": "Nada se escribe exactamente así. Esto es lo más parecido.",
  "noMatch": "No hay resultados en la guía.",
  "noneDownloaded": "No hay resultados en tus descargas.",
  "empty": "La guía aún no tiene destinos.",
  "clear": "Borrar búsqueda y filtros",
  "offline": "Sin conexión – tus descargas",
  "hidden": {
   "draft": "Es un borrador. Solo lo ven los editores.",
   "archived": "Está archivado. Solo lo ven los editores."
  }
 },
 "difficulties": {
  "easy": "Fácil",
  "moderate": "Media",
  "advanced": "Avanzada"
 },
 "siteKinds": {
  "reef": "Arrecife",
  "wall": "Pared",
  "wreck": "Pecio",
  "drift": "Deriva",
  "cave": "Cueva",
  "muck": "Muck",
  "other": "Otro"
 },
 "siteEntries": {
  "shore": "Costa",
  "boat": "Barco",
  "both": "Costa o barco"
 },
 "suits": {
  "thin": "3 mm",
  "medium": "5 mm",
  "thick": "7 mm",
  "dry": "traje seco"
 },
 "destination": {
  "country": "País",
  "water": "Agua",
  "suit": "Traje habitual",
  "suitRange": "{{warm}} en la época más cálida, {{cold}} en la más fría",
  "sites": "Puntos de buceo",
  "noSites": "Aquí aún no hay puntos de buceo.",
  "rules": "Normativa local",
  "noRules": "No consta ninguna norma. Pregunta en un centro local antes de bucear.",
  "emergency": "En caso de emergencia",
  "call": "Llamar a {{name}}",
  "dial": "Marca el {{phone}} desde un teléfono.",
  "centres": "Centros de buceo",
  "noCentres": "Ningún centro de aquí acepta aún reservas en la app."
 },
 "site": {
  "difficulty": "Dificultad",
  "kind": "Tipo",
  "entry": "Entrada",
  "depth": "Profundidad",
  "usualRoute": "Ruta habitual",
  "to": "hasta {{depth}}",
  "seabed": "Fondo",
  "drawing": "Corte del punto de buceo, de {{range}} de profundidad. Los buceadores Open Water no suelen pasar de {{openWater}}, ni los Advanced de {{advanced}}.",
  "limits": {
   "open_water": "Open Water hasta {{depth}}",
   "advanced": "Advanced hasta {{depth}}",
   "pro": "Límite recreativo {{depth}}"
  },
  "previous": "Punto anterior",
  "next": "Punto siguiente",
  "position": "{{number}} de {{total}} en {{destination}}",
  "hazards": "Peligros",
  "marineLife": "Vida marina",
  "typicalConditions": "Condiciones habituales",
  "delivery": "Entrega de equipo aquí",
  "noDelivery": "Ningún centro entrega equipo en este punto.",
  "freeDelivery": "Entrega gratis",
  "deliveryFee": "Entrega {{fee}}",
  "nearby": "Puntos cercanos",
  "closeBy": "Muy cerca"
 },
 "siteFit": {
  "title": "¿Es apto para todos?",
  "titleAlone": "¿Puedo bucear aquí?",
  "companions": "Compañeros",
  "you": "Tú",
  "party": {
   "within": "La ruta habitual, hasta {{route}}, está dentro del límite de todos.",
   "topOnly": "Los primeros {{limit}} están dentro del límite de todos.",
   "notAll": "Este punto no es apto para todos. Pide consejo a un centro."
  },
  "diver": {
   "within": "{{name}} ({{level}}): la ruta habitual está dentro del límite de {{limit}}.",
   "topOnly": "{{name}} ({{level}}): solo la parte hasta {{limit}}.",
   "harder": "{{name}} ({{level}}): este punto es para buceadores avanzados.",
   "tooDeep": "{{name}} ({{level}}): el punto empieza a {{top}} y el límite es de {{limit}}."
  },
  "askTheCentre": "Se comparan titulaciones, edades y profundidades. El centro decide ese día.",
  "seabedOnly": "El fondo está a {{depth}}. No se conoce la profundidad de la ruta habitual, así que pregunta al centro."
 },
 "animal": {
  "reported": "Visto por buceadores",
  "notReported": "Nadie ha indicado aún haberlo visto.",
  "byMonth": "Avistamientos por mes",
  "lastSeen": "Último avistamiento: {{date}}",
  "related": "Ver también",
  "where": "Dónde encontrarlo",
  "notListed": "La guía aún no lo sitúa en ningún punto."
 },
 "sources": {
  "title": "Fuentes",
  "source": "Fuente: {{name}}",
  "official": "Fuente oficial: {{name}}",
  "unsourced": "Sin fuente",
  "notOpened": "No se ha podido abrir el enlace.",
  "checked": "Revisado por un editor el {{date}}.",
  "unchecked": "Ningún editor ha revisado aún esta ficha. Confírmala en el lugar antes de bucear.",
  "ruleChecked": "Revisada el {{date}}",
  "ruleUnchecked": "Sin revisar",
  "facts": {
   "position": "Posición",
   "timeZone": "Zona horaria",
   "emergencyNumber": "Número de emergencias",
   "bestMonths": "Mejores meses",
   "waterTemp": "Temperatura del agua",
   "minDepth": "Profundidad mínima",
   "maxDepth": "Profundidad máxima",
   "marineLife": "Vida marina"
  }
 },
 "savedPlaces": {
  "title": "Lugares guardados",
  "wishList": "Lista de deseos",
  "noWishes": "Toca el corazón de un destino o un punto para guardarlo aquí.",
  "wish": "Añadir {{name}} a tu lista de deseos",
  "unwish": "Quitar {{name}} de tu lista de deseos",
  "downloads": "Descargas",
  "noDownloads": "Descarga un destino para consultarlo sin cobertura. Al reservar una salida se descarga solo.",
  "download": "Guardar sin conexión",
  "onThisPhone": "Descargado. Puedes consultarlo sin cobertura.",
  "later": "Se descargará en cuanto vuelvas a tener conexión.",
  "waiting_one": "{{count}} destino espera conexión.",
  "waiting_other": "{{count}} destinos esperan conexión.",
  "updated": "Actualizado: {{time}}",
  "remove": "Quitar la descarga de {{name}}",
  "removeMessage": "Necesitarás conexión para recuperarla.",
  "hiddenAuthors": "Autores ocultos",
  "showAgain": "Mostrar"
 },
 "siteReports": {
  "title": "Reseñas de buceadores",
  "formTitle": "Reseña del punto",
  "of": "Tu reseña de {{site}}",
  "by": "Reseña de {{name}}",
  "none": "Aún no hay reseñas. Si has buceado aquí, cuenta lo que viste.",
  "average": "{{rating}} de 5",
  "write": "Escribir reseña",
  "public": "Cualquier buceador podrá leerla, con el nombre {{name}}. Tu diario sigue siendo privado.",
  "rating": "Valoración",
  "stars_one": "{{count}} estrella",
  "stars_other": "{{count}} estrellas",
  "date": "Fecha de la inmersión",
  "visibility": "Visibilidad",
  "animals": "Animales vistos",
  "animalsHint": "Separa los nombres con comas.",
  "seen": "Visto",
  "tip": "Un consejo para los demás",
  "post": "Publicar reseña",
  "posted": "Tu reseña está publicada.",
  "booked": "Reservó este punto",
  "edited": "editada",
  "options": "Opciones de la reseña de {{name}}",
  "deleteTitle": "¿Eliminar tu reseña?",
  "deleted": "Tu reseña se ha eliminado.",
  "flagAs": {
   "wrong": "Denunciar como falsa",
   "unsafe": "Denunciar como peligrosa",
   "abusive": "Denunciar como ofensiva",
   "spam": "Denunciar como spam"
  },
  "flagged": "Gracias. Un editor la revisará.",
  "hide": "Ocultar todas las reseñas de {{name}}",
  "hidden": "Ocultas. Puedes deshacerlo en Lugares guardados."
 },
 "correction": {
  "title": "Sugerir una corrección",
  "text": "¿Qué hay que cambiar?",
  "hint": "Solo lo ven los editores. Un enlace a una fuente les ayuda.",
  "send": "Enviar a los editores",
  "sent": "Gracias. Los editores han recibido tu corrección."
 },
 "refusals": {
  "REPORT_EXISTS": "Ya has publicado una reseña de este punto para ese día.",
  "WISH_LIST_FULL": "En la lista de deseos caben {{max}} lugares. Quita uno primero.",
  "CORRECTIONS_WAITING": "{{max}} de tus correcciones esperan a un editor. Inténtalo más tarde."
 },
 "messages": {
  "site_report_removed": "Un editor ha retirado tu reseña de {{site}}."
 },
 "validation": {
  "notYet": "Ese día aún no ha llegado.",
  "animalName": "Introduce el nombre del animal."
 }
};
