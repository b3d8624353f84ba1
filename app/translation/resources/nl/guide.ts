export const guide = {
 "guide": {
  "destination": "Bestemming",
  "site": "Duikstek",
  "search": "Plaats, duikstek, land of dier",
  "places": "Plekken",
  "month": "Maand",
  "level": "Niveau",
  "bestMonths": "Beste maanden",
  "bestIn": "Beste tijd: {{months}}",
  "allYear": "Hele jaar",
  "sitesCaption_one": "stek",
  "sitesCaption_other": "stekken",
  "siteCount_one": "{{count}} duikstek",
  "siteCount_other": "{{count}} duikstekken",
  "destinationCount_one": "{{count}} bestemming",
  "destinationCount_other": "{{count}} bestemmingen",
  "corrected": "Niets wordt precies zo gespeld. Dit lijkt er het meest op.",
  "noMatch": "Niets gevonden in de gids.",
  "noneDownloaded": "Niets gevonden in je downloads.",
  "empty": "De gids heeft nog geen bestemmingen.",
  "clear": "Zoekterm en filters wissen",
  "offline": "Offline – je downloads",
  "hidden": {
   "draft": "Dit is een concept. Alleen de redactie ziet het.",
   "archived": "Dit is gearchiveerd. Alleen de redactie ziet het."
  }
 },
 "difficulties": {
  "easy": "Makkelijk",
  "moderate": "Gemiddeld",
  "advanced": "Gevorderd"
 },
 "siteKinds": {
  "reef": "Rif",
  "wall": "Wand",
  "wreck": "Wrak",
  "drift": "Drift",
  "cave": "Grot",
  "muck": "Muck",
  "other": "Overig"
 },
 "siteEntries": {
  "shore": "Kant",
  "boat": "Boot",
  "both": "Kant of boot"
 },
 "suits": {
  "thin": "3 mm",
  "medium": "5 mm",
  "thick": "7 mm",
  "dry": "droogpak"
 },
 "destination": {
  "country": "Land",
  "water": "Water",
  "suit": "Gebruikelijk pak",
  "suitRange": "{{warm}} op zijn warmst, {{cold}} op zijn koudst",
  "sites": "Duikstekken",
  "noSites": "Hier staan nog geen duikstekken.",
  "rules": "Lokale voorschriften",
  "noRules": "Er zijn er geen vermeld. Vraag het een lokaal centrum voordat je duikt.",
  "emergency": "In noodgevallen",
  "call": "{{name}} bellen",
  "dial": "Bel {{phone}} met een telefoon.",
  "centres": "Duikcentra",
  "noCentres": "Nog geen centrum hier neemt boekingen aan in de app."
 },
 "site": {
  "difficulty": "Moeilijkheid",
  "kind": "Soort",
  "entry": "Instap",
  "depth": "Diepte",
  "usualRoute": "Gebruikelijke route",
  "to": "tot {{depth}}",
  "seabed": "Bodem",
  "drawing": "Doorsnede van de duikstek, {{range}} diep. Open Water-duikers gaan meestal niet dieper dan {{openWater}} en Advanced-duikers niet dieper dan {{advanced}}.",
  "limits": {
   "open_water": "Open Water tot {{depth}}",
   "advanced": "Advanced tot {{depth}}",
   "pro": "Sportduiklimiet {{depth}}"
  },
  "previous": "Vorige duikstek",
  "next": "Volgende duikstek",
  "position": "{{number}} van {{total}} · {{destination}}",
  "hazards": "Gevaren",
  "marineLife": "Onderwaterleven",
  "typicalConditions": "Gebruikelijke omstandigheden",
  "delivery": "Uitrusting hier bezorgd",
  "noDelivery": "Geen centrum bezorgt uitrusting bij deze duikstek.",
  "freeDelivery": "Gratis bezorging",
  "deliveryFee": "Bezorging {{fee}}",
  "nearby": "Duikstekken in de buurt",
  "closeBy": "Vlakbij"
 },
 "siteFit": {
  "title": "Kan iedereen dit duiken?",
  "titleAlone": "Kan ik hier duiken?",
  "companions": "Buddy’s",
  "you": "Jij",
  "party": {
   "within": "De gebruikelijke route, tot {{route}}, valt binnen ieders limiet.",
   "topOnly": "De bovenste {{limit}} valt binnen ieders limiet.",
   "notAll": "Deze duikstek past niet bij iedereen. Vraag een centrum om advies."
  },
  "diver": {
   "within": "{{name}} ({{level}}): de gebruikelijke route valt binnen de limiet van {{limit}}.",
   "topOnly": "{{name}} ({{level}}): alleen het deel tot {{limit}}.",
   "harder": "{{name}} ({{level}}): deze duikstek is voor gevorderde duikers.",
   "tooDeep": "{{name}} ({{level}}): de duikstek begint op {{top}} en de limiet is {{limit}}."
  },
  "askTheCentre": "Dit vergelijkt brevetten, leeftijden en dieptes. Het centrum beslist op de dag zelf.",
  "seabedOnly": "Op {{depth}} ligt de bodem. De diepte van de gebruikelijke route is niet bekend, dus vraag het aan het centrum."
 },
 "animal": {
  "reported": "Gemeld door duikers",
  "notReported": "Nog geen duiker heeft het gemeld.",
  "byMonth": "Waarnemingen per maand",
  "lastSeen": "Laatst gezien: {{date}}",
  "related": "Zie ook",
  "where": "Waar je het vindt",
  "notListed": "De gids noemt het nog bij geen enkele duikstek."
 },
 "sources": {
  "title": "Bronnen",
  "source": "Bron: {{name}}",
  "official": "Officiële bron: {{name}}",
  "unsourced": "Zonder bron",
  "notOpened": "De link kon niet worden geopend.",
  "checked": "Gecontroleerd door de redactie op {{date}}.",
  "unchecked": "De redactie heeft dit nog niet gecontroleerd. Vraag het ter plaatse na voordat je duikt.",
  "ruleChecked": "Gecontroleerd op {{date}}",
  "ruleUnchecked": "Niet gecontroleerd",
  "facts": {
   "position": "Positie",
   "timeZone": "Tijdzone",
   "emergencyNumber": "Noodnummer",
   "bestMonths": "Beste maanden",
   "waterTemp": "Watertemperatuur",
   "minDepth": "Kleinste diepte",
   "maxDepth": "Grootste diepte",
   "marineLife": "Onderwaterleven"
  }
 },
 "savedPlaces": {
  "title": "Bewaarde plekken",
  "wishList": "Verlanglijst",
  "noWishes": "Tik op het hartje bij een bestemming of duikstek om die hier te bewaren.",
  "wish": "{{name}} op je verlanglijst zetten",
  "unwish": "{{name}} van je verlanglijst halen",
  "downloads": "Downloads",
  "noDownloads": "Download een bestemming om die zonder bereik te doorzoeken en te lezen. Als je een trip boekt, gaat dat vanzelf.",
  "download": "Offline bewaren",
  "onThisPhone": "Gedownload. Je kunt zonder bereik zoeken en lezen.",
  "later": "De download start zodra je weer online bent.",
  "waiting_one": "{{count}} bestemming wacht op verbinding.",
  "waiting_other": "{{count}} bestemmingen wachten op verbinding.",
  "updated": "Bijgewerkt: {{time}}",
  "remove": "Download van {{name}} verwijderen",
  "removeMessage": "Je hebt verbinding nodig om die terug te halen.",
  "hiddenAuthors": "Verborgen schrijvers",
  "showAgain": "Weer tonen"
 },
 "siteReports": {
  "title": "Verslagen van duikers",
  "formTitle": "Duikverslag",
  "of": "Je verslag over {{site}}",
  "by": "Verslag van {{name}}",
  "none": "Nog geen verslagen. Heb je hier gedoken? Vertel wat je zag.",
  "average": "{{rating}} van 5",
  "write": "Verslag schrijven",
  "public": "Elke duiker kan dit lezen, onder de naam {{name}}. Je logboek blijft privé.",
  "rating": "Waardering",
  "stars_one": "{{count}} ster",
  "stars_other": "{{count}} sterren",
  "date": "Datum van de duik",
  "visibility": "Zicht",
  "animals": "Geziene dieren",
  "animalsHint": "Scheid namen met komma’s.",
  "seen": "Gezien",
  "tip": "Een tip voor andere duikers",
  "post": "Verslag plaatsen",
  "posted": "Je verslag is geplaatst.",
  "booked": "Heeft hier geboekt",
  "edited": "bewerkt",
  "options": "Opties voor het verslag van {{name}}",
  "deleteTitle": "Je verslag verwijderen?",
  "deleted": "Je verslag is verwijderd.",
  "flagAs": {
   "wrong": "Melden als onwaar",
   "unsafe": "Melden als gevaarlijk advies",
   "abusive": "Melden als kwetsend",
   "spam": "Melden als spam"
  },
  "flagged": "Bedankt. De redactie kijkt ernaar.",
  "hide": "Alle verslagen van {{name}} verbergen",
  "hidden": "Verborgen. Je draait dit terug in Bewaarde plekken."
 },
 "correction": {
  "title": "Correctie voorstellen",
  "text": "Wat moet er anders?",
  "hint": "Alleen de redactie ziet dit. Een link naar een bron helpt.",
  "send": "Naar de redactie sturen",
  "sent": "Bedankt. De redactie heeft je correctie."
 },
 "refusals": {
  "REPORT_EXISTS": "Je hebt voor die dag al een verslag over deze duikstek geplaatst.",
  "WISH_LIST_FULL": "Op een verlanglijst passen {{max}} plekken. Verwijder er eerst een.",
  "CORRECTIONS_WAITING": "{{max}} van je correcties wachten op de redactie. Probeer het later opnieuw."
 },
 "messages": {
  "site_report_removed": "De redactie heeft je verslag over {{site}} verwijderd."
 },
 "validation": {
  "notYet": "Die dag moet nog komen.",
  "animalName": "Vul de naam van het dier in."
 }
};
