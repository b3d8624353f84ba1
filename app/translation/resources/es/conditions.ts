export const conditions = {
  conditions: {
    title: 'Condiciones',
    localTime: 'hora local',
    unavailable: 'Condiciones no disponibles',
    quantities: {
      airTempC: 'Aire',
      windKmh: 'Viento',
      waveHeightM: 'Olas',
      swellHeightM: 'Mar de fondo',
      seaTempC: 'Agua',
      airVisibilityKm: 'Visib. en superficie',
    },
    visibility: 'Visibilidad',
    median_one:
      'Visibilidad bajo el agua: {{count}} registro en los últimos {{days}} días',
    median_other:
      'Visibilidad bajo el agua: mediana de {{count}} registros en los últimos {{days}} días',
    noMedian:
      'Visibilidad bajo el agua: sin registros en los últimos {{days}} días',
    sources: {
      centre: '{{name}}',
      editor: 'Editores de la guía',
      station: '{{name}} (estación)',
      sample: 'Datos de ejemplo',
    },
    origins: {
      reading: '{{source}}, medición: {{time}}',
      forecast: '{{source}}, previsión publicada: {{time}}',
    },
    noReadings: 'Nadie ha informado últimamente del tiempo ni del mar aquí.',
    outlook: 'Próximas {{hours}} horas',
    noForecast: 'No hay previsión publicada para las próximas {{hours}} horas.',
    updated: 'Actualizado: {{time}}',
    use: 'Usar estas condiciones',
  },
  tide: {
    title: 'Altura de la marea',
    readout: 'Marea {{height}} · {{time}}',
    turns: {
      high: 'Pleamar',
      low: 'Bajamar',
    },
    turnAt: {
      high: 'Pleamar de {{height}} el {{time}}.',
      low: 'Bajamar de {{height}} el {{time}}.',
    },
    gauge: 'Marea prevista según el mareógrafo de {{name}}',
    gaugeAway: 'Marea prevista según el mareógrafo de {{name}}, a {{distance}}',
    unnamedGauge:
      'Marea prevista según las constantes de los editores de la guía',
    correctedFor: 'Corregida para {{place}}',
    caution:
      'La altura de la marea no predice la corriente. No apta para la navegación.',
    showCredit: 'Fuente de los datos de marea',
    none: 'Ningún mareógrafo cubre este punto.',
  },
  tideForm: {
    title: 'Constantes de marea',
    add: 'Añadir constantes',
    edit: 'Editar constantes',
    remove: 'Quitar constantes',
    constituents: 'Componentes',
    tableHint:
      'Una por línea: nombre, amplitud en metros y fase de Greenwich en grados, como M2 0.557 10.6',
    datum: 'Nivel medio del mar sobre el cero hidrográfico, en metros',
    gaugeName: 'Mareógrafo',
    gaugeLat: 'Latitud del mareógrafo',
    gaugeLon: 'Longitud del mareógrafo',
    correction: 'Mantener la corrección para {{place}}',
    credit: 'Fuente y licencia',
    count: 'Introduce de 1 a {{max}} componentes.',
    problems: {
      name: 'La línea {{line}} no empieza por una componente conocida.',
      figures:
        'La línea {{line}} necesita una amplitud de hasta 10 metros y una fase de hasta 360 grados, y nada más.',
      repeated: 'La línea {{line}} repite una componente.',
    },
  },
  reporting: {
    title: 'Publicar condiciones',
    intro:
      'Los buceadores lo ven en los puntos de {{name}}. Rellena solo lo que sepas.',
    destination: 'Destino',
    kind: 'Tipo de parte',
    kinds: {
      reading: 'Medición actual',
      forecast: 'Previsión',
    },
    site: 'Punto de buceo',
    allOf: '{{name}} (todos los puntos)',
    date: 'Fecha',
    time: 'Hora local',
    post: 'Publicar',
    posted: 'Publicado',
    recent: 'Últimos partes',
    noneYet: 'No se ha publicado nada en el último día.',
    rows: {
      reading: 'Medición, {{time}}',
      forecast: 'Previsión: {{time}}',
    },
    withdraw: 'Retirar',
    withdrawNamed: 'Retirar: {{title}}',
    withdrawTitle: '¿Retirar este parte?',
  },
  stations: {
    title: 'Claves de estación',
    purpose: 'Deja que tu estación meteorológica publique por ti',
    intro:
      'Una estación envía sus mediciones y previsiones a POST /stations/reports en este servidor, con su clave como token Bearer.',
    name: 'Nombre de la estación',
    nameHint: 'Los buceadores lo ven junto a sus mediciones.',
    add: 'Crear una clave',
    shownOnce: 'Copia ahora la clave de {{name}}. No se volverá a mostrar.',
    none: 'Aún no hay estaciones',
    added: 'Añadida el {{date}}',
    lastPost: 'Último envío: {{time}}',
    neverPosted: 'Aún no ha publicado',
    revoke: 'Revocar',
    revokeNamed: 'Revocar la clave de {{name}}',
    revokeTitle: '¿Revocar la clave de {{name}}?',
    revokeMessage:
      'La estación ya no podrá publicar y sus partes se retirarán.',
  },
  refusals: {
    STATION_LIMIT:
      'Puedes tener {{limit}} claves de estación. Revoca una antes de añadir otra.',
  },
  validation: {
    noMeasurement: 'Introduce al menos un valor.',
    readingTime: 'Una medición debe ser de las últimas 24 horas.',
    forecastTime: 'Elige una hora dentro de las próximas 72 horas.',
    siteElsewhere: 'Este punto no está en el destino.',
    tideConstituent: 'No es una componente de marea conocida.',
    tideRepeated: 'Hay una componente repetida.',
  },
};
