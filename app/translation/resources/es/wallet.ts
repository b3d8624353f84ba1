export const wallet = {
  wallet: {
    lock: {
      prompt: 'Desbloquea tu cartera',
      locked: 'Tu cartera está bloqueada',
      device: 'Usa tu cara, tu huella o el código del dispositivo.',
      absent:
        'Aquí no hay desbloqueo del dispositivo. Introduce la contraseña de tu cuenta.',
      failed:
        'El desbloqueo del dispositivo no ha funcionado. Introduce la contraseña de tu cuenta o inténtalo de nuevo.',
      useDevice: 'Usar el dispositivo',
      unlock: 'Desbloquear',
      wrong:
        'Esa no es tu contraseña. Si la cambiaste en otro dispositivo, conéctate antes a internet.',
      paused:
        'Demasiadas contraseñas incorrectas. Espera un minuto e inténtalo de nuevo.',
      unknown:
        'Este dispositivo aún no puede comprobar tu contraseña sin conexión. Desbloquea la cartera una vez con conexión y después funcionará sin ella.',
    },
    copy: {
      saving: 'Guardando para usar sin conexión…',
      complete:
        'Guardada y cifrada en este dispositivo. Se abre sin cobertura.',
      incomplete:
        'No todo está guardado para usar sin conexión. Comprueba la conexión y el espacio libre antes de salir.',
      missing:
        'Tu cartera aún no está en este dispositivo. Conéctate a internet una vez y después se abrirá sin cobertura.',
    },
    card: {
      all: 'Titulaciones',
      none: 'Aún no hay titulaciones. Añade tu carné para llevarlo en el barco y para que los centros vean tu nivel al reservar.',
      add: 'Añadir titulación',
      edit: 'Editar titulación',
      editNamed: 'Editar {{name}}',
      agency: 'Certificadora',
      agencies: 'PADI, SSI, CMAS, FEDAS…',
      level: 'Nivel',
      levelHint: 'Elige el más parecido. Los centros ven tu nivel más alto.',
      noLevel: 'Especialidad u otro',
      number: 'Número de carné',
      numbered: 'N.º {{number}}',
      issuedOn: 'Fecha de expedición',
      delete: 'Eliminar titulación',
      deleteTitle: '¿Eliminar esta titulación?',
      deleteMessage:
        'También se eliminan sus fotos y PDF. No se puede deshacer.',
      deleted: 'Titulación eliminada',
      gone: 'Esto no está en tu cartera.',
      toWallet: 'Ir a la cartera',
    },
    files: {
      title: 'Fotos y PDF',
      limits:
        'Añade hasta {{limit}} archivos, como el anverso y el reverso. Un PDF puede ocupar hasta {{megabytes}} MB.',
      camera: 'Cámara',
      library: 'Fotos',
      pdf: 'PDF',
      numbered: 'Archivo {{position}}',
      place: 'Archivo {{position}} de {{total}}',
      open: 'Abrir el archivo {{position}} de {{name}}',
      previous: 'Archivo anterior',
      next: 'Archivo siguiente',
      saveCopy: 'Guardar una copia',
      denied:
        'La app no tiene permiso para usar tu cámara ni tus fotos. Para dárselo, abre Ajustes y activa Cámara y Fotos para esta app. Aun así puedes adjuntar un PDF.',
      maybeDenied:
        'Si la cámara se quedó en negro, abre Ajustes y activa Cámara para esta app. Aun así puedes adjuntar un PDF.',
      openSettings: 'Abrir Ajustes',
      failed: 'No se ha podido leer. Prueba con otra foto o un PDF.',
      pdfTooLarge:
        'Ese PDF supera los {{megabytes}} MB. Elige uno más pequeño o haz una foto.',
      notUploaded: 'Sin subir',
      kept: 'Tus archivos siguen aquí. Inténtalo de nuevo o quita el marcado.',
      notHere: 'Aún no está en el dispositivo',
      needsSignal:
        'Este archivo aún no está en este dispositivo. Conéctate a internet para obtenerlo.',
      pdfFailed:
        'Este PDF no se puede mostrar aquí. Guarda una copia para abrirlo en otra app.',
    },
    medical: {
      title: 'Ficha médica',
      empty:
        'Aún no hay nada. Añade lo que una tripulación deba saber en una emergencia.',
      intro:
        'Todos los campos son opcionales. Escribe «no» cuando esa sea la respuesta, para que la tripulación no tenga que adivinar.',
      edit: 'Editar ficha médica',
      conditions: 'Enfermedades',
      medications: 'Medicación',
      allergies: 'Alergias',
      fitToDiveUntil: 'Apto para bucear hasta',
      fitHint: 'El último día de tu certificado médico.',
      emergencyName: 'Contacto de emergencia',
      emergencyPhone: 'Teléfono de emergencia',
      phoneHint: 'Incluye el prefijo del país.',
      blank: 'No indicado',
      expired: 'La fecha de aptitud para bucear ha pasado.',
      share: 'Compartir con los centros',
      shareHint:
        'Un centro solo puede leerla mientras tu reserva con él esté confirmada. Abajo ves cada lectura.',
    },
    readers: {
      title: 'Quién la ha leído',
      none: 'Nadie ha leído tu ficha médica.',
      formerStaff: 'Un antiguo miembro del personal',
      reads_one: 'Leída {{count}} vez para la reserva {{reference}}',
      reads_other: 'Leída {{count}} veces para la reserva {{reference}}',
    },
    shared: {
      empty: 'El buceador comparte su ficha médica, pero está vacía.',
      recorded:
        'Escrita por el buceador que reservó, que puede ver que la has leído. No se guarda en este dispositivo.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'El buceador no ha compartido su ficha médica.',
    MEDICAL_NOT_CONFIRMED:
      'Una ficha médica compartida solo se ve mientras la reserva está confirmada.',
    MEDICAL_NOT_DIVING:
      'No hay ficha que mostrar, porque ningún buceador de esta reserva la hizo con su propia cuenta.',
    MEDICAL_CENTRE_SUSPENDED:
      'Un centro suspendido no puede leer fichas médicas.',
    TOO_MANY_CERTIFICATIONS:
      'En una cartera caben hasta {{limit}} titulaciones. Elimina una primero.',
    WALLET_FULL:
      'Tu cartera está llena: caben hasta {{files}} archivos y {{megabytes}} MB. Quita los archivos que ya no necesites.',
    WALLET_FILE_TYPE: 'Ese archivo no es JPEG, PNG ni PDF.',
    DAMAGED_PDF:
      'Ese PDF está dañado o incompleto. Vuelve a descargarlo o haz una foto.',
  },
  validation: {
    issuedLater: 'Elige hoy o un día anterior.',
    walletFile:
      'Un archivo ya no está en el servidor. Vuelve a guardar, o quítalo y añádelo de nuevo.',
  },
};
