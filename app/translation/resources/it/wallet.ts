export const wallet = {
  wallet: {
    lock: {
      prompt: 'Sblocca il tuo wallet',
      locked: 'Il tuo wallet è bloccato',
      device: 'Usa il volto, l’impronta o il codice del dispositivo.',
      absent:
        'Qui lo sblocco del dispositivo non è disponibile. Inserisci la password del tuo account.',
      failed:
        'Lo sblocco del dispositivo non è riuscito. Inserisci la password del tuo account o riprova.',
      useDevice: 'Sblocca col dispositivo',
      unlock: 'Sblocca',
      wrong:
        'Non è la tua password. Se l’hai cambiata su un altro dispositivo, prima connettiti a internet.',
      paused: 'Troppe password errate. Attendi un minuto, poi riprova.',
      unknown:
        'Questo dispositivo non può ancora verificare la password offline. Sblocca il wallet una volta con la connessione e poi funzionerà anche senza.',
    },
    copy: {
      saving: 'Salvataggio per l’uso offline…',
      complete:
        'Salvato e cifrato su questo dispositivo. Si apre senza segnale.',
      incomplete:
        'Non tutto è salvato per l’uso offline. Controlla connessione e spazio libero prima di partire.',
      missing:
        'Il tuo wallet non è ancora su questo dispositivo. Connettiti a internet una volta e poi si aprirà senza segnale.',
    },
    card: {
      all: 'Brevetti',
      none: 'Ancora nessun brevetto. Aggiungi il tuo per averlo con te in barca e far vedere il tuo livello ai centri quando prenoti.',
      add: 'Aggiungi brevetto',
      edit: 'Modifica brevetto',
      editNamed: 'Modifica {{name}}',
      agency: 'Didattica',
      agencies: 'PADI, SSI, CMAS, FIPSAS…',
      level: 'Livello',
      levelHint:
        'Scegli il più simile. I centri vedono il tuo livello più alto.',
      noLevel: 'Specialità o altro',
      number: 'Numero del brevetto',
      numbered: 'N. {{number}}',
      issuedOn: 'Data di rilascio',
      delete: 'Elimina brevetto',
      deleteTitle: 'Eliminare questo brevetto?',
      deleteMessage:
        'Vengono eliminati anche foto e PDF. L’operazione è definitiva.',
      deleted: 'Brevetto eliminato',
      gone: 'Non è nel tuo wallet.',
      toWallet: 'Vai al wallet',
    },
    files: {
      title: 'Foto e PDF',
      limits:
        'Aggiungi fino a {{limit}} file, ad esempio fronte e retro. Un PDF può arrivare a {{megabytes}} MB.',
      camera: 'Scatta',
      library: 'Foto',
      pdf: 'PDF',
      numbered: 'File {{position}}',
      place: 'File {{position}} di {{total}}',
      open: 'Apri il file {{position}} di {{name}}',
      previous: 'File precedente',
      next: 'File successivo',
      saveCopy: 'Salva una copia',
      denied:
        'L’app non può usare fotocamera e foto. Per consentirlo, apri le Impostazioni e attiva Fotocamera e Foto per questa app. Puoi comunque allegare un PDF.',
      maybeDenied:
        'Se la fotocamera è rimasta nera, apri le Impostazioni e attiva Fotocamera per questa app. Puoi comunque allegare un PDF.',
      openSettings: 'Apri Impostazioni',
      failed: 'Lettura non riuscita. Prova un’altra foto o un PDF.',
      pdfTooLarge:
        'Il PDF supera {{megabytes}} MB. Scegline uno più piccolo o scatta una foto.',
      notUploaded: 'Non caricato',
      kept: 'I tuoi file sono ancora qui. Riprova o rimuovi quello segnalato.',
      notHere: 'Non ancora sul dispositivo',
      needsSignal:
        'Questo file non è ancora su questo dispositivo. Connettiti a internet per scaricarlo.',
      pdfFailed:
        'Questo PDF non si può mostrare qui. Salvane una copia per aprirlo in un’altra app.',
    },
    medical: {
      title: 'Scheda medica',
      empty:
        'Ancora nulla. Aggiungi ciò che un equipaggio deve sapere in emergenza.',
      intro:
        'Ogni campo è facoltativo. Scrivi “nessuno” dove è così, perché l’equipaggio non debba indovinare.',
      edit: 'Modifica scheda medica',
      conditions: 'Patologie',
      medications: 'Farmaci',
      allergies: 'Allergie',
      fitToDiveUntil: 'Idoneità fino al',
      fitHint: 'L’ultimo giorno del certificato medico.',
      emergencyName: 'Contatto di emergenza',
      emergencyPhone: 'Telefono di emergenza',
      phoneHint: 'Includi il prefisso internazionale.',
      blank: 'Non indicato',
      expired: 'L’idoneità all’immersione è scaduta.',
      share: 'Condividi con i centri',
      shareHint:
        'Un centro può leggerla solo finché la tua prenotazione è confermata. Sotto vedi ogni lettura.',
    },
    readers: {
      title: 'Chi l’ha letta',
      none: 'Nessuno ha letto la tua scheda medica.',
      formerStaff: 'Un ex membro dello staff',
      reads_one: 'Letta {{count}} volta per la prenotazione {{reference}}',
      reads_other: 'Letta {{count}} volte per la prenotazione {{reference}}',
    },
    shared: {
      empty: 'Il sub condivide la scheda medica, ma è vuota.',
      recorded:
        'Scritta dal sub che ha prenotato, che può vedere che l’hai letta. Non viene salvata su questo dispositivo.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'Il sub non ha condiviso una scheda medica.',
    MEDICAL_NOT_CONFIRMED:
      'Una scheda medica condivisa è visibile solo finché la prenotazione è confermata.',
    MEDICAL_NOT_DIVING:
      'Non c’è una scheda da mostrare, perché nessun sub di questa prenotazione l’ha fatta con il proprio account.',
    MEDICAL_CENTRE_SUSPENDED:
      'Un centro sospeso non può leggere le schede mediche.',
    TOO_MANY_CERTIFICATIONS:
      'Un wallet contiene fino a {{limit}} brevetti. Prima eliminane uno.',
    WALLET_FULL:
      'Il tuo wallet è pieno: contiene fino a {{files}} file e {{megabytes}} MB. Rimuovi i file che non ti servono più.',
    WALLET_FILE_TYPE: 'Il file non è un JPEG, un PNG né un PDF.',
    DAMAGED_PDF:
      'Il PDF è danneggiato o incompleto. Scaricalo di nuovo o scatta una foto.',
  },
  validation: {
    issuedLater: 'Scegli oggi o un giorno precedente.',
    walletFile:
      'Un file non è più sul server. Salva di nuovo, oppure rimuovilo e riaggiungilo.',
  },
};
