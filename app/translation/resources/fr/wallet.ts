export const wallet = {
  wallet: {
    lock: {
      prompt: 'Déverrouillez votre porte-cartes',
      locked: 'Votre porte-cartes est verrouillé',
      device:
        'Utilisez votre visage, votre empreinte ou le code de l’appareil.',
      absent:
        'Le déverrouillage par l’appareil n’est pas disponible ici. Saisissez le mot de passe de votre compte.',
      failed:
        'Le déverrouillage par l’appareil a échoué. Saisissez le mot de passe de votre compte ou réessayez.',
      useDevice: 'Utiliser l’appareil',
      unlock: 'Déverrouiller',
      wrong:
        'Ce n’est pas votre mot de passe. Si vous l’avez changé sur un autre appareil, connectez-vous d’abord à Internet.',
      paused:
        'Trop de mots de passe erronés. Patientez une minute, puis réessayez.',
      unknown:
        'Cet appareil ne peut pas encore vérifier votre mot de passe hors ligne. Déverrouillez une fois le porte-cartes en ligne, et il fonctionnera ensuite sans réseau.',
    },
    copy: {
      saving: 'Enregistrement pour l’usage hors ligne…',
      complete:
        'Enregistré et chiffré sur cet appareil. Il s’ouvre sans réseau.',
      incomplete:
        'Tout n’est pas enregistré hors ligne. Vérifiez votre connexion et l’espace libre avant de partir.',
      missing:
        'Votre porte-cartes n’est pas encore sur cet appareil. Connectez-vous une fois à Internet, et il s’ouvrira ensuite sans réseau.',
    },
    card: {
      all: 'Brevets',
      none: 'Aucun brevet. Ajoutez votre carte pour l’avoir sur le bateau et pour que les centres voient votre niveau quand vous réservez.',
      add: 'Ajouter un brevet',
      edit: 'Modifier le brevet',
      editNamed: 'Modifier {{name}}',
      agency: 'Organisme',
      agencies: 'PADI, SSI, CMAS, FFESSM…',
      level: 'Niveau',
      levelHint:
        'Choisissez le plus proche. Les centres voient votre plus haut niveau.',
      noLevel: 'Spécialité ou autre',
      number: 'Numéro du brevet',
      numbered: 'Nº {{number}}',
      issuedOn: 'Date de délivrance',
      delete: 'Supprimer le brevet',
      deleteTitle: 'Supprimer ce brevet ?',
      deleteMessage:
        'Ses photos et PDF seront aussi supprimés. C’est définitif.',
      deleted: 'Brevet supprimé',
      gone: 'Ceci n’est pas dans votre porte-cartes.',
      toWallet: 'Aller au porte-cartes',
    },
    files: {
      title: 'Photos et PDF',
      limits:
        'Ajoutez jusqu’à {{limit}} fichiers, comme le recto et le verso. Un PDF peut peser jusqu’à {{megabytes}} Mo.',
      camera: 'Prendre une photo',
      library: 'Galerie',
      pdf: 'PDF',
      numbered: 'Fichier {{position}}',
      place: 'Fichier {{position}} sur {{total}}',
      open: 'Ouvrir le fichier {{position}} de {{name}}',
      previous: 'Fichier précédent',
      next: 'Fichier suivant',
      saveCopy: 'Enregistrer une copie',
      denied:
        'L’app n’a pas accès à l’appareil photo ni aux photos. Pour l’autoriser, activez Appareil photo et Photos pour cette app dans les réglages. Vous pouvez toujours joindre un PDF.',
      maybeDenied:
        'Si l’image est restée noire, activez Appareil photo pour cette app dans les réglages. Vous pouvez toujours joindre un PDF.',
      openSettings: 'Ouvrir les réglages',
      failed: 'Lecture impossible. Essayez une autre photo ou un PDF.',
      pdfTooLarge:
        'Ce PDF dépasse {{megabytes}} Mo. Choisissez-en un plus léger ou prenez une photo.',
      notUploaded: 'Non envoyé',
      kept: 'Vos fichiers sont toujours là. Réessayez ou retirez celui qui est signalé.',
      notHere: 'Pas encore sur cet appareil',
      needsSignal:
        'Ce fichier n’est pas encore sur cet appareil. Connectez-vous à Internet pour l’obtenir.',
      pdfFailed:
        'Ce PDF ne peut pas s’afficher ici. Enregistrez une copie pour l’ouvrir dans une autre app.',
    },
    medical: {
      title: 'Fiche médicale',
      empty:
        'Rien pour l’instant. Ajoutez ce qu’un équipage doit savoir en cas d’urgence.',
      intro:
        'Tous les champs sont facultatifs. Écrivez « aucun » quand c’est le cas, pour que l’équipage n’ait pas à deviner.',
      edit: 'Modifier la fiche médicale',
      conditions: 'Antécédents',
      medications: 'Traitements',
      allergies: 'Allergies',
      fitToDiveUntil: 'Apte à plonger jusqu’au',
      fitHint: 'Le dernier jour de validité de votre certificat médical.',
      emergencyName: 'Contact d’urgence',
      emergencyPhone: 'Téléphone d’urgence',
      phoneHint: 'Avec l’indicatif du pays.',
      blank: 'Non indiqué',
      expired: 'La date d’aptitude à la plongée est dépassée.',
      share: 'Partager avec les centres',
      shareHint:
        'Un centre ne peut la lire que tant que votre réservation chez lui est confirmée. Chaque lecture apparaît ci-dessous.',
    },
    readers: {
      title: 'Qui l’a lue',
      none: 'Personne n’a lu votre fiche médicale.',
      formerStaff: 'Un ancien membre de l’équipe',
      reads_one: 'Lue {{count}} fois pour la réservation {{reference}}',
      reads_other: 'Lue {{count}} fois pour la réservation {{reference}}',
    },
    shared: {
      empty: 'Le plongeur partage une fiche médicale, mais elle est vide.',
      recorded:
        'Rédigée par le plongeur qui a réservé, et qui voit que vous l’avez lue. Elle n’est pas enregistrée sur cet appareil.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'Le plongeur n’a pas partagé de fiche médicale.',
    MEDICAL_NOT_CONFIRMED:
      'Une fiche médicale partagée ne s’affiche que tant que la réservation est confirmée.',
    MEDICAL_NOT_DIVING:
      'Aucune fiche à afficher : aucun plongeur de cette réservation ne l’a faite avec son propre compte.',
    MEDICAL_CENTRE_SUSPENDED:
      'Un centre suspendu ne peut pas lire les fiches médicales.',
    TOO_MANY_CERTIFICATIONS:
      'Un porte-cartes contient jusqu’à {{limit}} brevets. Supprimez-en un d’abord.',
    WALLET_FULL:
      'Votre porte-cartes est plein : il contient jusqu’à {{files}} fichiers et {{megabytes}} Mo. Retirez les fichiers devenus inutiles.',
    WALLET_FILE_TYPE: 'Ce fichier n’est ni un JPEG, ni un PNG, ni un PDF.',
    DAMAGED_PDF:
      'Ce PDF est endommagé ou incomplet. Téléchargez-le à nouveau ou prenez une photo.',
  },
  validation: {
    issuedLater: 'Choisissez aujourd’hui ou un jour antérieur.',
    walletFile:
      'Un fichier n’est plus sur le serveur. Enregistrez à nouveau, ou retirez-le et rajoutez-le.',
  },
};
