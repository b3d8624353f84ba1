export const wallet = {
  wallet: {
    lock: {
      prompt: 'Ontgrendel je wallet',
      locked: 'Je wallet is vergrendeld',
      device: 'Gebruik je gezicht, vingerafdruk of toegangscode.',
      absent:
        'Ontgrendelen met het apparaat kan hier niet. Vul het wachtwoord van je account in.',
      failed:
        'Ontgrendelen met het apparaat is niet gelukt. Vul het wachtwoord van je account in of probeer het opnieuw.',
      useDevice: 'Apparaat gebruiken',
      unlock: 'Ontgrendelen',
      wrong:
        'Dat is niet je wachtwoord. Heb je het op een ander apparaat gewijzigd, maak dan eerst verbinding met internet.',
      paused:
        'Te veel foute wachtwoorden. Wacht een minuut en probeer het opnieuw.',
      unknown:
        'Dit apparaat kan je wachtwoord nog niet offline controleren. Ontgrendel de wallet één keer met verbinding, dan werkt het daarna ook zonder.',
    },
    copy: {
      saving: 'Opslaan voor offline gebruik…',
      complete:
        'Versleuteld op dit apparaat opgeslagen. Opent ook zonder bereik.',
      incomplete:
        'Niet alles is offline opgeslagen. Controleer je verbinding en opslagruimte voordat je vertrekt.',
      missing:
        'Je wallet staat nog niet op dit apparaat. Maak één keer verbinding met internet, dan opent hij daarna zonder bereik.',
    },
    card: {
      all: 'Brevetten',
      none: 'Nog geen brevetten. Voeg je brevet toe, zodat je het op de boot bij je hebt en duikcentra je niveau zien als je boekt.',
      add: 'Brevet toevoegen',
      edit: 'Brevet bewerken',
      editNamed: '{{name}} bewerken',
      agency: 'Organisatie',
      agencies: 'PADI, SSI, CMAS, NOB…',
      level: 'Niveau',
      levelHint: 'Kies wat het best past. Duikcentra zien je hoogste niveau.',
      noLevel: 'Specialty of anders',
      number: 'Brevetnummer',
      numbered: 'Nr. {{number}}',
      issuedOn: 'Datum van afgifte',
      delete: 'Brevet verwijderen',
      deleteTitle: 'Dit brevet verwijderen?',
      deleteMessage:
        'De foto’s en pdf’s worden ook verwijderd. Dit is definitief.',
      deleted: 'Brevet verwijderd',
      gone: 'Dit zit niet in je wallet.',
      toWallet: 'Naar de wallet',
    },
    files: {
      title: 'Foto’s en pdf’s',
      limits:
        'Voeg tot {{limit}} bestanden toe, zoals de voor- en achterkant. Een pdf mag tot {{megabytes}} MB zijn.',
      camera: 'Camera',
      library: 'Foto’s',
      pdf: 'Pdf',
      numbered: 'Bestand {{position}}',
      place: 'Bestand {{position}} van {{total}}',
      open: 'Bestand {{position}} van {{name}} openen',
      previous: 'Vorig bestand',
      next: 'Volgend bestand',
      saveCopy: 'Kopie opslaan',
      denied:
        'De app mag je camera en foto’s niet gebruiken. Open Instellingen en zet Camera en Foto’s aan voor deze app. Je kunt wel een pdf toevoegen.',
      maybeDenied:
        'Bleef de camera zwart, open dan Instellingen en zet Camera aan voor deze app. Je kunt wel een pdf toevoegen.',
      openSettings: 'Instellingen openen',
      failed: 'Dat was onleesbaar. Probeer een andere foto of een pdf.',
      pdfTooLarge:
        'Die pdf is groter dan {{megabytes}} MB. Kies een kleinere of maak een foto.',
      notUploaded: 'Niet geüpload',
      kept: 'Je bestanden zijn er nog. Probeer het opnieuw of verwijder het gemarkeerde.',
      notHere: 'Nog niet op dit apparaat',
      needsSignal:
        'Dit bestand staat nog niet op dit apparaat. Maak verbinding met internet om het op te halen.',
      pdfFailed:
        'Deze pdf kan hier niet worden getoond. Sla een kopie op om die in een andere app te openen.',
    },
    medical: {
      title: 'Medische gegevens',
      empty:
        'Nog niets ingevuld. Voeg toe wat een bemanning in een noodgeval moet weten.',
      intro:
        'Elk veld is optioneel. Schrijf ‘geen’ waar dat zo is, zodat een bemanning niet hoeft te raden.',
      edit: 'Gegevens bewerken',
      conditions: 'Aandoeningen',
      medications: 'Medicijnen',
      allergies: 'Allergieën',
      fitToDiveUntil: 'Goedgekeurd t/m',
      fitHint: 'De laatste dag van je duikkeuring.',
      emergencyName: 'Noodcontact',
      emergencyPhone: 'Telefoon noodcontact',
      phoneHint: 'Met landcode.',
      blank: 'Niet opgegeven',
      expired: 'De duikkeuring is verlopen.',
      share: 'Delen met duikcentra',
      shareHint:
        'Een centrum kan ze alleen lezen zolang je boeking daar bevestigd is. Elke inzage zie je hieronder.',
    },
    readers: {
      title: 'Wie ze heeft gelezen',
      none: 'Niemand heeft je medische gegevens gelezen.',
      formerStaff: 'Een oud-teamlid',
      reads_one: '{{count}} keer gelezen voor boeking {{reference}}',
      reads_other: '{{count}} keer gelezen voor boeking {{reference}}',
    },
    shared: {
      empty: 'De duiker deelt medische gegevens, maar heeft niets ingevuld.',
      recorded:
        'Geschreven door de duiker die boekte, en die kan zien dat je ze las. Ze worden niet op dit apparaat opgeslagen.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'De duiker heeft geen medische gegevens gedeeld.',
    MEDICAL_NOT_CONFIRMED:
      'Gedeelde medische gegevens zijn alleen zichtbaar zolang de boeking bevestigd is.',
    MEDICAL_NOT_DIVING:
      'Er is niets te tonen, omdat geen duiker van deze boeking die met een eigen account heeft gemaakt.',
    MEDICAL_CENTRE_SUSPENDED:
      'Een geschorst centrum kan geen medische gegevens lezen.',
    TOO_MANY_CERTIFICATIONS:
      'In een wallet passen tot {{limit}} brevetten. Verwijder er eerst een.',
    WALLET_FULL:
      'Je wallet is vol: er passen tot {{files}} bestanden en {{megabytes}} MB in. Verwijder bestanden die je niet meer nodig hebt.',
    WALLET_FILE_TYPE: 'Dat bestand is geen JPEG, PNG of pdf.',
    DAMAGED_PDF:
      'Die pdf is beschadigd of onvolledig. Download die opnieuw of maak een foto.',
  },
  validation: {
    issuedLater: 'Kies vandaag of een eerdere dag.',
    walletFile:
      'Een bestand staat niet meer op de server. Sla opnieuw op, of verwijder het en voeg het weer toe.',
  },
};
