export const guideConsole = {
  guideEditor: {
    destinations: {
      title: 'Destinos',
      add: 'Añadir destino',
      hidden:
        'Los buceadores no ven este destino ni sus puntos, y ningún centro puede vender aquí.',
    },
    sites: {
      title: 'Puntos de buceo',
      add: 'Añadir punto de buceo',
      hidden:
        'Los buceadores no ven este punto, y no se puede pedir equipo a él. Archivarlo también pausa los paquetes de los que es el punto principal y avisa a sus centros. Las reservas pagadas siguen en pie.',
    },
    statuses: {
      draft: 'Borrador',
      published: 'Publicado',
      archived: 'Archivado',
    },
    merged:
      'Otro editor acaba de guardar esta ficha. Sus cambios están ahora en el formulario, con los tuyos. Revísalo y vuelve a guardar.',
    clashed:
      'Otro editor acaba de cambiar algunos de los mismos campos. Lo tuyo se conserva y lo suyo aparece arriba. Revísalo y vuelve a guardar.',
    clashes:
      'Al guardar se sustituirá lo que el otro editor puso en estos campos.',
    changedToo: 'también cambiado',
    checkedHint:
      'Sin fecha, se pide a los buceadores que confirmen la ficha en el lugar.',
    timeZoneHint: 'Un nombre IANA, como Europe/Malta.',
    addRule: 'Añadir norma',
    rule: 'Norma {{number}}',
    source: 'Fuente',
    sourceHint: 'Una dirección web. Sin ella, se marca como sin fuente.',
    official: 'La fuente es la propia autoridad',
    note: 'Nota',
    ruleCheckedOn: 'Norma revisada el',
    addHazard: 'Añadir peligro',
    hazard: 'Peligro {{number}}',
    addSeason: 'Añadir temporada',
    animal: 'Animal',
    seasonMonths: 'Meses en que está aquí',
    depthsHint:
      'Las dos últimas son opcionales. Si la máxima es el fondo y no una ruta, indícala también como fondo.',
    siteMonthsHint: 'Si no eliges ninguno, se usan los del destino.',
    siteTideHint:
      'Si no, el punto usa sus propias constantes o las de su destino.',
  },
  placeFields: {
    status: 'Estado',
    name: 'Nombre',
    country: 'País',
    timeZone: 'Zona horaria',
    lat: 'Latitud',
    lon: 'Longitud',
    overview: 'Resumen',
    waterTempMinC: 'Agua más fría',
    waterTempMaxC: 'Agua más cálida',
    emergencyNumber: 'Número de emergencias',
    emergencyNote: 'Más sobre emergencias',
    rules: 'Normativa',
    destinationId: 'Destino',
    area: 'Zona',
    minDepthM: 'Prof. mín.',
    maxDepthM: 'Prof. máx.',
    usualDepthM: 'Ruta habitual',
    seabedDepthM: 'Fondo',
    depthNote: 'Nota sobre las profundidades',
    difficulty: 'Dificultad',
    kind: 'Tipo',
    entry: 'Entrada',
    description: 'Descripción',
    typicalConditions: 'Condiciones habituales',
    marineLife: 'Vida marina',
    seasons: 'Animales de temporada',
    hazards: 'Peligros',
    bestMonths: 'Mejores meses',
    tide: 'Marea',
    noTide: 'No mostrar marea aquí',
    photoId: 'Foto',
    photoCredit: 'Autoría de la foto',
    checkedOn: 'Revisado el',
  },
  guideQueue: {
    title: 'Denuncias y correcciones',
    empty: 'No hay nada pendiente.',
    author: 'Escrito por',
    received: 'Recibido',
    edit: 'Editar {{name}}',
    reasons: {
      correction: 'Corrección',
      wrong: 'Denunciada como falsa',
      unsafe: 'Denunciada como peligrosa',
      abusive: 'Denunciada como ofensiva',
      spam: 'Denunciada como spam',
    },
    flag: {
      accept: 'Retirar',
      dismiss: 'Mantener reseña',
    },
    correction: {
      accept: 'Marcar hecha',
      dismiss: 'Descartar',
    },
    takeDownTitle: '¿Retirar esta reseña?',
    takeDownMessage: 'Se avisará a su autor. No se puede deshacer.',
  },
  siteSheet: {
    title: 'Importar y exportar puntos',
    export: 'Exportar',
    download: 'Descargar CSV',
    import: 'Importar',
    help: 'Parte de una exportación. Una fila cambia el punto con el mismo id o nombre, o añade uno nuevo. Los puntos nuevos necesitan destino, nombre, latitud, longitud, profundidad mínima y máxima y dificultad, y se publican salvo que su estado sea «draft».',
  },
  refusals: {
    DESTINATION_IN_USE:
      'Aún hay centros que venden aquí, así que este destino debe seguir publicado. Para cerrarlo, suspende antes sus centros: {{centres}}.',
    DESTINATION_HIDDEN:
      'El destino de este centro no está publicado. Publícalo primero.',
    SITE_ROWS:
      'La guía ha cambiado desde la vista previa, así que no se ha importado nada. Vuelve a elegir el archivo.',
  },
  validation: {
    webAddress: 'Introduce una dirección web que empiece por https://.',
    timeZone: 'Introduce el nombre de una zona horaria, como Europe/Malta.',
    timeZoneInUse:
      'Hay centros con sesiones en esta zona horaria, así que no se puede cambiar.',
    siteInUse:
      'Hay paquetes que visitan este punto, así que debe seguir en su destino.',
    destination: 'Ese destino no existe.',
    photoCredit: 'Indica de quién es la foto.',
    temperatureOrder: 'La más cálida no puede ser inferior a la más fría.',
    depthOrder: 'La máxima debe ser mayor que cero y no inferior a la mínima.',
    usualDepth: 'La ruta habitual debe estar entre la mínima y la máxima.',
    seabedDepth: 'El fondo no puede ser menos profundo que la máxima.',
    sheetLimits: 'Es demasiado grande, pequeño o largo.',
    sheetDifficulty: 'Escribe easy, moderate o advanced.',
    sheetKind: 'Escribe reef, wall, wreck, drift, cave, muck u other.',
    sheetEntry: 'Escribe shore, boat o both.',
    sheetStatus: 'Escribe draft, published o archived.',
    sheetMonths:
      'Escribe los meses con números, o en inglés como «Apr; May» o «Nov-Apr».',
    sheetDate: 'Escribe la fecha como año-mes-día, por ejemplo 2027-05-03.',
    sheetStale:
      'Este punto se editó después de exportar el archivo. Vuelve a exportar, o vacía esta celda para sobrescribir el cambio.',
    sheetMove:
      'El punto con este id está en otro destino. Muévelo desde su formulario, o vacía el id para añadir un punto nuevo.',
    sheetNamesake: 'Hay más de uno con este nombre. Indica su id.',
    sheetRepeated: 'Una fila anterior es el mismo punto.',
  },
};
