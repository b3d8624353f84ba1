export const conditions = {
  conditions: {
    title: 'Conditions',
    localTime: 'heure locale',
    unavailable: 'Conditions indisponibles',
    quantities: {
      airTempC: 'Air',
      windKmh: 'Vent',
      waveHeightM: 'Vagues',
      swellHeightM: 'Houle',
      seaTempC: 'Eau',
      airVisibilityKm: 'Visibilité en surface',
    },
    visibility: 'Visibilité',
    median_one:
      'Visibilité sous l’eau : {{count}} plongée notée ces {{days}} derniers jours',
    median_other:
      'Visibilité sous l’eau : médiane de {{count}} plongées notées ces {{days}} derniers jours',
    noMedian:
      'Visibilité sous l’eau : aucune plongée notée ces {{days}} derniers jours',
    sources: {
      centre: '{{name}}',
      editor: 'Rédaction du guide',
      station: '{{name}} (station)',
      sample: 'Données d’exemple',
    },
    origins: {
      reading: '{{source}}, relevé : {{time}}',
      forecast: '{{source}}, prévision publiée : {{time}}',
    },
    noReadings:
      'Personne n’a signalé la météo ni l’état de la mer ici récemment.',
    outlook: '{{hours}} prochaines heures',
    noForecast:
      'Aucune prévision publiée pour les {{hours}} prochaines heures.',
    updated: 'Mise à jour : {{time}}',
    use: 'Utiliser ces conditions',
  },
  tide: {
    title: 'Hauteur de marée',
    readout: 'Marée {{height}} · {{time}}',
    turns: {
      high: 'Pleine mer',
      low: 'Basse mer',
    },
    turnAt: {
      high: 'Pleine mer de {{height}} le {{time}}.',
      low: 'Basse mer de {{height}} le {{time}}.',
    },
    gauge: 'Marée calculée d’après le marégraphe {{name}}',
    gaugeAway: 'Marée calculée d’après le marégraphe {{name}}, à {{distance}}',
    unnamedGauge:
      'Marée calculée d’après les constantes de la rédaction du guide',
    correctedFor: 'Corrigée pour {{place}}',
    caution:
      'La hauteur d’eau ne renseigne pas sur le courant. Ne pas utiliser pour la navigation.',
    showCredit: 'Source des données de marée',
    none: 'Aucun marégraphe ne couvre ce site.',
  },
  tideForm: {
    title: 'Constantes de marée',
    add: 'Ajouter des constantes',
    edit: 'Modifier les constantes',
    remove: 'Retirer les constantes',
    constituents: 'Composantes',
    tableHint:
      'Une par ligne : nom, amplitude en mètres et phase de Greenwich en degrés, par ex. M2 0.557 10.6',
    datum: 'Niveau moyen au-dessus du zéro hydrographique, en mètres',
    gaugeName: 'Marégraphe',
    gaugeLat: 'Latitude du marégraphe',
    gaugeLon: 'Longitude du marégraphe',
    correction: 'Garder la correction pour {{place}}',
    credit: 'Source et licence',
    count: 'Saisissez de 1 à {{max}} composantes.',
    problems: {
      name: 'La ligne {{line}} ne commence pas par une composante connue.',
      figures:
        'La ligne {{line}} doit contenir une amplitude de 10 mètres au plus et une phase de 360 degrés au plus, rien d’autre.',
      repeated: 'La ligne {{line}} répète une composante.',
    },
  },
  reporting: {
    title: 'Publier les conditions',
    intro:
      'Les plongeurs le voient sur les sites de la destination {{name}}. N’indiquez que ce que vous savez.',
    destination: 'Destination',
    kind: 'Type de bulletin',
    kinds: {
      reading: 'Relevé actuel',
      forecast: 'Prévision',
    },
    site: 'Site',
    allOf: '{{name}} (tous les sites)',
    date: 'Date',
    time: 'Heure locale',
    post: 'Publier',
    posted: 'Publié',
    recent: 'Derniers bulletins',
    noneYet: 'Rien n’a été publié depuis 24 heures.',
    rows: {
      reading: 'Relevé, {{time}}',
      forecast: 'Prévision : {{time}}',
    },
    withdraw: 'Retirer',
    withdrawNamed: 'Retirer : {{title}}',
    withdrawTitle: 'Retirer ce bulletin ?',
  },
  stations: {
    title: 'Clés de station',
    purpose: 'Laissez votre station météo publier pour vous',
    intro:
      'Une station envoie ses relevés et prévisions à POST /stations/reports sur ce serveur, avec sa clé comme jeton Bearer.',
    name: 'Nom de la station',
    nameHint: 'Les plongeurs le voient à côté de ses relevés.',
    add: 'Créer une clé',
    shownOnce:
      'Copiez maintenant la clé de {{name}}. Elle ne sera plus affichée.',
    none: 'Aucune station',
    added: 'Ajoutée le {{date}}',
    lastPost: 'Dernier envoi : {{time}}',
    neverPosted: 'Aucun envoi',
    revoke: 'Révoquer',
    revokeNamed: 'Révoquer la clé de {{name}}',
    revokeTitle: 'Révoquer la clé de {{name}} ?',
    revokeMessage:
      'La station ne pourra plus publier et ses bulletins seront retirés.',
  },
  refusals: {
    STATION_LIMIT:
      'Vous pouvez avoir {{limit}} clés de station. Révoquez-en une d’abord.',
  },
  validation: {
    noMeasurement: 'Saisissez au moins une valeur.',
    readingTime: 'Un relevé doit dater de moins de 24 heures.',
    forecastTime: 'Choisissez une heure dans les 72 prochaines heures.',
    siteElsewhere: 'Ce site n’est pas dans la destination.',
    tideConstituent: 'Cette composante de marée est inconnue.',
    tideRepeated: 'Une composante figure deux fois.',
  },
};
