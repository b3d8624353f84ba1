export const wallet = {
  wallet: {
    lock: {
      prompt: 'Wallet entsperren',
      locked: 'Dein Wallet ist gesperrt',
      device: 'Nutze Gesicht, Fingerabdruck oder Gerätecode.',
      absent:
        'Hier gibt es keine Geräteentsperrung. Gib das Passwort deines Kontos ein.',
      failed:
        'Die Geräteentsperrung hat nicht geklappt. Gib das Passwort deines Kontos ein oder versuche es erneut.',
      useDevice: 'Mit Gerät entsperren',
      unlock: 'Entsperren',
      wrong:
        'Das ist nicht dein Passwort. Falls du es auf einem anderen Gerät geändert hast, geh zuerst online.',
      paused:
        'Zu viele falsche Passwörter. Warte eine Minute und versuche es erneut.',
      unknown:
        'Dieses Gerät kann dein Passwort noch nicht offline prüfen. Entsperre das Wallet einmal mit Verbindung, danach geht es auch ohne.',
    },
    copy: {
      saving: 'Wird für die Offline-Nutzung gespeichert …',
      complete:
        'Verschlüsselt auf diesem Gerät gespeichert. Öffnet auch ohne Empfang.',
      incomplete:
        'Nicht alles ist offline gespeichert. Prüfe Verbindung und Speicherplatz, bevor du aufbrichst.',
      missing:
        'Dein Wallet ist noch nicht auf diesem Gerät. Geh einmal online, danach öffnet es auch ohne Empfang.',
    },
    card: {
      all: 'Brevets',
      none: 'Noch keine Brevets. Füge deines hinzu: So hast du es auf dem Boot dabei, und Tauchbasen sehen beim Buchen dein Level.',
      add: 'Brevet hinzufügen',
      edit: 'Brevet bearbeiten',
      editNamed: '{{name}} bearbeiten',
      agency: 'Verband',
      agencies: 'PADI, SSI, CMAS, BSAC …',
      level: 'Level',
      levelHint:
        'Wähle, was am besten passt. Tauchbasen sehen dein höchstes Level.',
      noLevel: 'Specialty oder anderes',
      number: 'Brevetnummer',
      numbered: 'Nr. {{number}}',
      issuedOn: 'Ausgestellt am',
      delete: 'Brevet löschen',
      deleteTitle: 'Dieses Brevet löschen?',
      deleteMessage:
        'Seine Fotos und PDFs werden ebenfalls gelöscht. Das ist endgültig.',
      deleted: 'Brevet gelöscht',
      gone: 'Das ist nicht in deinem Wallet.',
      toWallet: 'Zum Wallet',
    },
    files: {
      title: 'Fotos und PDFs',
      limits:
        'Füge bis zu {{limit}} Dateien hinzu, etwa Vorder- und Rückseite. Ein PDF darf bis zu {{megabytes}} MB groß sein.',
      camera: 'Kamera',
      library: 'Fotos',
      pdf: 'PDF',
      numbered: 'Datei {{position}}',
      place: 'Datei {{position}} von {{total}}',
      open: 'Datei {{position}} von {{name}} öffnen',
      previous: 'Vorige Datei',
      next: 'Nächste Datei',
      saveCopy: 'Kopie speichern',
      denied:
        'Die App darf weder Kamera noch Fotos nutzen. Öffne die Einstellungen und erlaube ihr Kamera und Fotos. Ein PDF kannst du trotzdem anhängen.',
      maybeDenied:
        'Blieb die Kamera dunkel, öffne die Einstellungen und erlaube dieser App die Kamera. Ein PDF kannst du trotzdem anhängen.',
      openSettings: 'Einstellungen öffnen',
      failed: 'Das war nicht lesbar. Versuche ein anderes Foto oder ein PDF.',
      pdfTooLarge:
        'Das PDF ist größer als {{megabytes}} MB. Wähle ein kleineres oder mach ein Foto.',
      notUploaded: 'Nicht hochgeladen',
      kept: 'Deine Dateien sind noch da. Versuche es erneut oder entferne die markierte.',
      notHere: 'Noch nicht auf diesem Gerät',
      needsSignal:
        'Diese Datei ist noch nicht auf diesem Gerät. Geh online, um sie zu laden.',
      pdfFailed:
        'Dieses PDF lässt sich hier nicht anzeigen. Speichere eine Kopie und öffne sie in einer anderen App.',
    },
    medical: {
      title: 'Gesundheitsdaten',
      empty:
        'Noch nichts eingetragen. Notiere, was eine Crew im Notfall wissen sollte.',
      intro:
        'Alle Felder sind optional. Schreibe „keine“, wo das zutrifft, damit die Crew nicht raten muss.',
      edit: 'Angaben bearbeiten',
      conditions: 'Vorerkrankungen',
      medications: 'Medikamente',
      allergies: 'Allergien',
      fitToDiveUntil: 'Tauchtauglich bis',
      fitHint: 'Der letzte Tag laut ärztlichem Attest.',
      emergencyName: 'Notfallkontakt',
      emergencyPhone: 'Notfalltelefon',
      phoneHint: 'Mit Ländervorwahl.',
      blank: 'Keine Angabe',
      expired: 'Die Tauchtauglichkeit ist abgelaufen.',
      share: 'Mit Tauchbasen teilen',
      shareHint:
        'Eine Basis kann sie nur lesen, solange deine Buchung dort bestätigt ist. Jeden Abruf siehst du unten.',
    },
    readers: {
      title: 'Wer sie gelesen hat',
      none: 'Niemand hat deine Gesundheitsdaten gelesen.',
      formerStaff: 'Ein früheres Teammitglied',
      reads_one: '{{count}}-mal gelesen für Buchung {{reference}}',
      reads_other: '{{count}}-mal gelesen für Buchung {{reference}}',
    },
    shared: {
      empty:
        'Der Taucher teilt seine Gesundheitsdaten, hat aber nichts eingetragen.',
      recorded:
        'Verfasst von der buchenden Person, die sieht, dass du sie gelesen hast. Sie werden auf diesem Gerät nicht gespeichert.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'Der Taucher teilt keine Gesundheitsdaten.',
    MEDICAL_NOT_CONFIRMED:
      'Geteilte Gesundheitsdaten sind nur sichtbar, solange die Buchung bestätigt ist.',
    MEDICAL_NOT_DIVING:
      'Es gibt keine Daten, weil niemand in dieser Buchung sie mit dem eigenen Konto vorgenommen hat.',
    MEDICAL_CENTRE_SUSPENDED:
      'Eine gesperrte Basis kann keine Gesundheitsdaten lesen.',
    TOO_MANY_CERTIFICATIONS:
      'Ein Wallet fasst bis zu {{limit}} Brevets. Lösche zuerst eines.',
    WALLET_FULL:
      'Dein Wallet ist voll: Es fasst bis zu {{files}} Dateien und {{megabytes}} MB. Entferne Dateien, die du nicht mehr brauchst.',
    WALLET_FILE_TYPE: 'Diese Datei ist weder JPEG noch PNG oder PDF.',
    DAMAGED_PDF:
      'Das PDF ist beschädigt oder unvollständig. Lade es erneut herunter oder mach ein Foto.',
  },
  validation: {
    issuedLater: 'Wähle heute oder einen früheren Tag.',
    walletFile:
      'Eine Datei ist nicht mehr auf dem Server. Speichere erneut oder entferne sie und füge sie neu hinzu.',
  },
};
