export const guide = {
 "guide": {
  "destination": "Destinazione",
  "site": "Sito d’immersione",
  "search": "Luogo, sito, paese o animale",
  "places": "Luoghi",
  "month": "Mese",
  "level": "Livello",
  "bestMonths": "Mesi migliori",
  "bestIn": "Ideale: {{months}}",
  "allYear": "Tutto l’anno",
  "sitesCaption_one": "sito",
  "sitesCaption_other": "siti",
  "siteCount_one": "{{count}} sito d’immersione",
  "siteCount_other": "{{count}} siti d’immersione",
  "destinationCount_one": "{{count}} destinazione",
  "destinationCount_other": "{{count}} destinazioni",
  "corrected": "Nulla si scrive esattamente così. Ecco i risultati più simili.",
  "noMatch": "Nessun risultato nella guida.",
  "noneDownloaded": "Nessun risultato nei tuoi download.",
  "empty": "La guida non ha ancora destinazioni.",
  "clear": "Cancella ricerca e filtri",
  "offline": "Offline – i tuoi download",
  "hidden": {
   "draft": "È una bozza. La vede solo la redazione.",
   "archived": "È in archivio. La vede solo la redazione."
  }
 },
 "difficulties": {
  "easy": "Facile",
  "moderate": "Media",
  "advanced": "Impegnativa"
 },
 "siteKinds": {
  "reef": "Reef",
  "wall": "Parete",
  "wreck": "Relitto",
  "drift": "In corrente",
  "cave": "Grotta",
  "muck": "Muck",
  "other": "Altro"
 },
 "siteEntries": {
  "shore": "Da riva",
  "boat": "Barca",
  "both": "Riva o barca"
 },
 "suits": {
  "thin": "3 mm",
  "medium": "5 mm",
  "thick": "7 mm",
  "dry": "muta stagna"
 },
 "destination": {
  "country": "Paese",
  "water": "Acqua",
  "suit": "Muta abituale",
  "suitRange": "{{warm}} nel periodo più caldo, {{cold}} nel più freddo",
  "sites": "Siti d’immersione",
  "noSites": "Qui non ci sono ancora siti.",
  "rules": "Norme locali",
  "noRules": "Non ne risultano. Chiedi a un centro locale prima di immergerti.",
  "emergency": "In caso di emergenza",
  "call": "Chiama {{name}}",
  "dial": "Componi {{phone}} da un telefono.",
  "centres": "Centri immersioni",
  "noCentres": "Nessun centro qui accetta ancora prenotazioni nell’app."
 },
 "site": {
  "difficulty": "Difficoltà",
  "kind": "Tipo",
  "entry": "Ingresso",
  "depth": "Profondità",
  "usualRoute": "Percorso abituale",
  "to": "fino a {{depth}}",
  "seabed": "Fondale",
  "drawing": "Sezione del sito, profondità {{range}}. I sub Open Water di solito non superano {{openWater}} e gli Advanced {{advanced}}.",
  "limits": {
   "open_water": "Open Water fino a {{depth}}",
   "advanced": "Advanced fino a {{depth}}",
   "pro": "Limite ricreativo {{depth}}"
  },
  "previous": "Sito precedente",
  "next": "Sito successivo",
  "position": "{{number}} di {{total}} · {{destination}}",
  "hazards": "Pericoli",
  "marineLife": "Vita marina",
  "typicalConditions": "Condizioni tipiche",
  "delivery": "Attrezzatura consegnata qui",
  "noDelivery": "Nessun centro consegna attrezzatura a questo sito.",
  "freeDelivery": "Consegna gratis",
  "deliveryFee": "Consegna {{fee}}",
  "nearby": "Siti vicini",
  "closeBy": "A due passi"
 },
 "siteFit": {
  "title": "È adatta a tutti noi?",
  "titleAlone": "Posso immergermi qui?",
  "companions": "Compagni",
  "you": "Tu",
  "party": {
   "within": "Il percorso abituale, fino a {{route}}, rientra nei limiti di tutti.",
   "topOnly": "I primi {{limit}} rientrano nei limiti di tutti.",
   "notAll": "Questo sito non è adatto a tutti. Chiedi consiglio a un centro."
  },
  "diver": {
   "within": "{{name}} ({{level}}): il percorso abituale rientra nel limite di {{limit}}.",
   "topOnly": "{{name}} ({{level}}): solo la parte fino a {{limit}}.",
   "harder": "{{name}} ({{level}}): questo sito è per sub esperti.",
   "tooDeep": "{{name}} ({{level}}): il sito inizia a {{top}} e il limite è {{limit}}."
  },
  "askTheCentre": "Il confronto riguarda brevetti, età e profondità. Decide il centro il giorno stesso.",
  "seabedOnly": "Il fondale è a {{depth}}. La profondità del percorso abituale non è nota: chiedi al centro."
 },
 "animal": {
  "reported": "Segnalato dai sub",
  "notReported": "Nessun sub l’ha ancora segnalato.",
  "byMonth": "Avvistamenti per mese",
  "lastSeen": "Ultimo avvistamento: {{date}}",
  "related": "Vedi anche",
  "where": "Dove trovarlo",
  "notListed": "La guida non lo indica ancora in nessun sito."
 },
 "sources": {
  "title": "Fonti",
  "source": "Fonte: {{name}}",
  "official": "Fonte ufficiale: {{name}}",
  "unsourced": "Senza fonte",
  "notOpened": "Impossibile aprire il link.",
  "checked": "Verificata dalla redazione: {{date}}.",
  "unchecked": "La redazione non ha ancora verificato questa scheda. Chiedi conferma sul posto prima di immergerti.",
  "ruleChecked": "Verificata: {{date}}",
  "ruleUnchecked": "Non verificata",
  "facts": {
   "position": "Posizione",
   "timeZone": "Fuso orario",
   "emergencyNumber": "Numero di emergenza",
   "bestMonths": "Mesi migliori",
   "waterTemp": "Temperatura dell’acqua",
   "minDepth": "Profondità minima",
   "maxDepth": "Profondità massima",
   "marineLife": "Vita marina"
  }
 },
 "savedPlaces": {
  "title": "Luoghi salvati",
  "wishList": "Lista dei desideri",
  "noWishes": "Tocca il cuore di una destinazione o di un sito per tenerlo qui.",
  "wish": "Aggiungi {{name}} alla lista dei desideri",
  "unwish": "Togli {{name}} dalla lista dei desideri",
  "downloads": "Download",
  "noDownloads": "Scarica una destinazione per consultarla senza segnale. Prenotando un’uscita si scarica da sola.",
  "download": "Scarica per l’uso offline",
  "onThisPhone": "Scaricata. Puoi consultarla senza segnale.",
  "later": "Verrà scaricata appena torni online.",
  "waiting_one": "{{count}} destinazione attende una connessione.",
  "waiting_other": "{{count}} destinazioni attendono una connessione.",
  "updated": "Aggiornata: {{time}}",
  "remove": "Rimuovi il download di {{name}}",
  "removeMessage": "Per riaverlo servirà una connessione.",
  "hiddenAuthors": "Autori nascosti",
  "showAgain": "Mostra"
 },
 "siteReports": {
  "title": "Recensioni dei sub",
  "formTitle": "Recensione del sito",
  "of": "La tua recensione di {{site}}",
  "by": "Recensione di {{name}}",
  "none": "Ancora nessuna recensione. Se conosci questo sito, racconta cosa hai visto.",
  "average": "{{rating}} su 5",
  "write": "Scrivi una recensione",
  "public": "Ogni sub può leggerla, con il nome {{name}}. Il tuo logbook resta privato.",
  "rating": "Valutazione",
  "stars_one": "{{count}} stella",
  "stars_other": "{{count}} stelle",
  "date": "Data dell’immersione",
  "visibility": "Visibilità",
  "animals": "Animali visti",
  "animalsHint": "Separa i nomi con virgole.",
  "seen": "Visti",
  "tip": "Un consiglio per gli altri",
  "post": "Pubblica recensione",
  "posted": "La tua recensione è pubblicata.",
  "booked": "Ha prenotato qui",
  "edited": "modificata",
  "options": "Opzioni per la recensione di {{name}}",
  "deleteTitle": "Eliminare la tua recensione?",
  "deleted": "La tua recensione è stata eliminata.",
  "flagAs": {
   "wrong": "Segnala come falsa",
   "unsafe": "Segnala come pericolosa",
   "abusive": "Segnala come offensiva",
   "spam": "Segnala come spam"
  },
  "flagged": "Grazie. La redazione la esaminerà.",
  "hide": "Nascondi le recensioni di {{name}}",
  "hidden": "Nascoste. Puoi ripristinarle in Luoghi salvati."
 },
 "correction": {
  "title": "Suggerisci una correzione",
  "text": "Cosa va cambiato?",
  "hint": "Lo vede solo la redazione. Un link a una fonte è d’aiuto.",
  "send": "Invia alla redazione",
  "sent": "Grazie. La redazione ha ricevuto la tua correzione."
 },
 "refusals": {
  "REPORT_EXISTS": "Hai già pubblicato una recensione di questo sito per quel giorno.",
  "WISH_LIST_FULL": "La lista dei desideri contiene {{max}} luoghi. Prima rimuovine uno.",
  "CORRECTIONS_WAITING": "{{max}} delle tue correzioni sono in attesa della redazione. Riprova più tardi."
 },
 "messages": {
  "site_report_removed": "La redazione ha rimosso la tua recensione di {{site}}."
 },
 "validation": {
  "notYet": "Quel giorno deve ancora arrivare.",
  "animalName": "Inserisci il nome dell’animale."
 }
};
