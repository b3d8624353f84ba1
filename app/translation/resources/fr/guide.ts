export const guide = {
 "guide": {
  "destination": "Destination",
  "site": "Site de plongée",
  "search": "Lieu, site, pays ou animal",
  "places": "Lieux",
  "month": "Mois",
  "level": "Niveau",
  "bestMonths": "Meilleurs mois",
  "bestIn": "Idéal : {{months}}",
  "allYear": "Toute l’année",
  "sitesCaption_one": "site",
  "sitesCaption_other": "sites",
  "siteCount_one": "{{count}} site de plongée",
  "siteCount_other": "{{count}} sites de plongée",
  "destinationCount_one": "{{count}} destination",
  "destinationCount_other": "{{count}} destinations",
  "corrected": "Rien ne s’écrit exactement ainsi. Voici le plus proche.",
  "noMatch": "Aucun résultat dans le guide.",
  "noneDownloaded": "Aucun résultat dans vos téléchargements.",
  "empty": "Le guide n’a pas encore de destinations.",
  "clear": "Effacer recherche et filtres",
  "offline": "Hors ligne – vos téléchargements",
  "hidden": {
   "draft": "Ceci est un brouillon. Seule la rédaction le voit.",
   "archived": "Ceci est archivé. Seule la rédaction le voit."
  }
 },
 "difficulties": {
  "easy": "Facile",
  "moderate": "Moyen",
  "advanced": "Difficile"
 },
 "siteKinds": {
  "reef": "Récif",
  "wall": "Tombant",
  "wreck": "Épave",
  "drift": "Dérivante",
  "cave": "Grotte",
  "muck": "Muck",
  "other": "Autre"
 },
 "siteEntries": {
  "shore": "Du bord",
  "boat": "Bateau",
  "both": "Bord ou bateau"
 },
 "suits": {
  "thin": "3 mm",
  "medium": "5 mm",
  "thick": "7 mm",
  "dry": "étanche"
 },
 "destination": {
  "country": "Pays",
  "water": "Eau",
  "suit": "Combinaison",
  "suitRange": "{{warm}} au plus chaud, {{cold}} au plus froid",
  "sites": "Sites de plongée",
  "noSites": "Aucun site n’est encore répertorié ici.",
  "rules": "Réglementation locale",
  "noRules": "Aucune règle répertoriée. Renseignez-vous auprès d’un centre local avant de plonger.",
  "emergency": "En cas d’urgence",
  "call": "Appeler {{name}}",
  "dial": "Composez le {{phone}} depuis un téléphone.",
  "centres": "Centres de plongée",
  "noCentres": "Aucun centre d’ici ne prend encore de réservations dans l’app."
 },
 "site": {
  "difficulty": "Difficulté",
  "kind": "Type",
  "entry": "Mise à l’eau",
  "depth": "Profondeur",
  "usualRoute": "Parcours habituel",
  "to": "jusqu’à {{depth}}",
  "seabed": "Fond",
  "drawing": "Coupe du site, profondeur {{range}}. Les plongeurs Open Water ne dépassent en général pas {{openWater}}, et les Advanced {{advanced}}.",
  "limits": {
   "open_water": "Open Water jusqu’à {{depth}}",
   "advanced": "Advanced jusqu’à {{depth}}",
   "pro": "Limite loisir {{depth}}"
  },
  "previous": "Site précédent",
  "next": "Site suivant",
  "position": "{{number}} sur {{total}} · {{destination}}",
  "hazards": "Dangers",
  "marineLife": "Vie marine",
  "typicalConditions": "Conditions habituelles",
  "delivery": "Matériel livré ici",
  "noDelivery": "Aucun centre ne livre de matériel sur ce site.",
  "freeDelivery": "Livraison gratuite",
  "deliveryFee": "Livraison {{fee}}",
  "nearby": "Sites à proximité",
  "closeBy": "Tout près"
 },
 "siteFit": {
  "title": "Est-ce adapté à tous ?",
  "titleAlone": "Est-ce à ma portée ?",
  "companions": "Équipiers",
  "you": "Vous",
  "party": {
   "within": "Le parcours habituel, jusqu’à {{route}}, respecte la limite de chacun.",
   "topOnly": "La partie jusqu’à {{limit}} respecte la limite de chacun.",
   "notAll": "Ce site ne convient pas à tous. Demandez conseil à un centre."
  },
  "diver": {
   "within": "{{name}} ({{level}}) : le parcours habituel respecte la limite de {{limit}}.",
   "topOnly": "{{name}} ({{level}}) : seulement la partie jusqu’à {{limit}}.",
   "harder": "{{name}} ({{level}}) : ce site est classé pour plongeurs confirmés.",
   "tooDeep": "{{name}} ({{level}}) : le site commence à {{top}}, et la limite est de {{limit}}."
  },
  "askTheCentre": "Cette comparaison porte sur les brevets, les âges et les profondeurs. Le centre décide le jour même.",
  "seabedOnly": "Le fond est à {{depth}}. La profondeur du parcours habituel est inconnue : demandez au centre."
 },
 "animal": {
  "reported": "Signalé par des plongeurs",
  "notReported": "Aucun plongeur ne l’a encore signalé.",
  "byMonth": "Observations par mois",
  "lastSeen": "Dernière observation : {{date}}",
  "related": "Voir aussi",
  "where": "Où le trouver",
  "notListed": "Le guide ne le mentionne encore sur aucun site."
 },
 "sources": {
  "title": "Sources",
  "source": "Source : {{name}}",
  "official": "Source officielle : {{name}}",
  "unsourced": "Sans source",
  "notOpened": "Impossible d’ouvrir le lien.",
  "checked": "Vérifié par la rédaction le {{date}}.",
  "unchecked": "La rédaction n’a pas encore vérifié cette fiche. Confirmez sur place avant de plonger.",
  "ruleChecked": "Vérifiée le {{date}}",
  "ruleUnchecked": "Non vérifiée",
  "facts": {
   "position": "Position",
   "timeZone": "Fuseau horaire",
   "emergencyNumber": "Numéro d’urgence",
   "bestMonths": "Meilleurs mois",
   "waterTemp": "Température de l’eau",
   "minDepth": "Profondeur minimale",
   "maxDepth": "Profondeur maximale",
   "marineLife": "Vie marine"
  }
 },
 "savedPlaces": {
  "title": "Lieux enregistrés",
  "wishList": "Mes envies",
  "noWishes": "Touchez le cœur d’une destination ou d’un site pour le garder ici.",
  "wish": "Ajouter {{name}} à vos envies",
  "unwish": "Retirer {{name}} de vos envies",
  "downloads": "Téléchargements",
  "noDownloads": "Téléchargez une destination pour la consulter sans réseau. Réserver une sortie le fait pour vous.",
  "download": "Garder hors ligne",
  "onThisPhone": "Téléchargée. Vous pouvez la consulter sans réseau.",
  "later": "Le téléchargement se fera dès votre retour en ligne.",
  "waiting_one": "{{count}} destination attend une connexion.",
  "waiting_other": "{{count}} destinations attendent une connexion.",
  "updated": "Mise à jour : {{time}}",
  "remove": "Supprimer le téléchargement de {{name}}",
  "removeMessage": "Il faudra une connexion pour le récupérer.",
  "hiddenAuthors": "Auteurs masqués",
  "showAgain": "Réafficher"
 },
 "siteReports": {
  "title": "Avis des plongeurs",
  "formTitle": "Avis sur le site",
  "of": "Votre avis sur {{site}}",
  "by": "Avis de {{name}}",
  "none": "Aucun avis. Si vous avez plongé ici, racontez ce que vous avez vu.",
  "average": "{{rating}} sur 5",
  "write": "Écrire un avis",
  "public": "Tous les plongeurs pourront le lire, sous le nom {{name}}. Votre carnet reste privé.",
  "rating": "Note",
  "stars_one": "{{count}} étoile",
  "stars_other": "{{count}} étoiles",
  "date": "Date de la plongée",
  "visibility": "Visibilité",
  "animals": "Animaux vus",
  "animalsHint": "Séparez les noms par des virgules.",
  "seen": "Vu",
  "tip": "Un conseil pour les autres",
  "post": "Publier l’avis",
  "posted": "Votre avis est publié.",
  "booked": "A réservé ce site",
  "edited": "modifié",
  "options": "Options pour l’avis de {{name}}",
  "deleteTitle": "Supprimer votre avis ?",
  "deleted": "Votre avis est supprimé.",
  "flagAs": {
   "wrong": "Signaler comme faux",
   "unsafe": "Signaler comme dangereux",
   "abusive": "Signaler comme injurieux",
   "spam": "Signaler comme spam"
  },
  "flagged": "Merci. La rédaction va l’examiner.",
  "hide": "Masquer tous les avis de {{name}}",
  "hidden": "Masqué. Vous pouvez annuler dans Lieux enregistrés."
 },
 "correction": {
  "title": "Proposer une correction",
  "text": "Que faut-il changer ?",
  "hint": "Seule la rédaction le verra. Un lien vers une source l’aidera.",
  "send": "Envoyer à la rédaction",
  "sent": "Merci. La rédaction a reçu votre correction."
 },
 "refusals": {
  "REPORT_EXISTS": "Vous avez déjà publié un avis sur ce site pour ce jour.",
  "WISH_LIST_FULL": "Vos envies peuvent compter {{max}} lieux. Retirez-en un d’abord.",
  "CORRECTIONS_WAITING": "{{max}} de vos corrections attendent la rédaction. Veuillez réessayer plus tard."
 },
 "messages": {
  "site_report_removed": "La rédaction a retiré votre avis sur {{site}}."
 },
 "validation": {
  "notYet": "Ce jour est encore à venir.",
  "animalName": "Saisissez le nom de l’animal."
 }
};
