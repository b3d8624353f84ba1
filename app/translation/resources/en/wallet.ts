export const wallet = {
  wallet: {
    lock: {
      prompt: 'Unlock your wallet',
      locked: 'Your wallet is locked',
      device: 'Use your face, fingerprint or device passcode.',
      absent:
        'No device unlock is available here. Enter your account’s password.',
      failed:
        'The device unlock did not work. Enter your account’s password, or try it again.',
      useDevice: 'Use device unlock',
      unlock: 'Unlock',
      wrong:
        'That is not your password. If you changed it on another device, connect to the internet first.',
      paused: 'Too many wrong passwords. Wait a minute, then try again.',
      unknown:
        'This device can’t check your password offline yet. Unlock the wallet once with a connection, and it will work without one.',
    },
    copy: {
      saving: 'Saving to this device for offline use…',
      complete: 'Saved on this device, encrypted. It opens with no signal.',
      incomplete:
        'Not everything is saved for offline use. Check your connection and free storage before you set out.',
      missing:
        'Your wallet is not on this device yet. Connect to the internet once, and it will open with no signal from then on.',
    },
    card: {
      all: 'Certifications',
      none: 'No certifications yet. Add your card to have it with you on the boat, and so that centres see your level when you book.',
      add: 'Add a certification',
      edit: 'Edit certification',
      editNamed: 'Edit {{name}}',
      agency: 'Agency',
      agencies: 'PADI, SSI, CMAS, BSAC…',
      level: 'Level',
      levelHint: 'Choose the nearest match. Centres see your highest level.',
      noLevel: 'Specialty or other',
      number: 'Card number',
      numbered: 'No. {{number}}',
      issuedOn: 'Issue date',
      delete: 'Delete certification',
      deleteTitle: 'Delete this certification?',
      deleteMessage:
        'Its photos and PDFs are deleted too. This can’t be undone.',
      deleted: 'Certification deleted',
      gone: 'This is not in your wallet.',
      toWallet: 'Go to the wallet',
    },
    files: {
      title: 'Photos and PDFs',
      limits:
        'Add up to {{limit}} files, such as the front and the back. A PDF may be up to {{megabytes}} MB.',
      camera: 'Camera',
      library: 'Photos',
      pdf: 'PDF',
      numbered: 'File {{position}}',
      place: 'File {{position}} of {{total}}',
      open: 'Open file {{position}} of {{name}}',
      previous: 'Previous file',
      next: 'Next file',
      saveCopy: 'Save a copy',
      denied:
        'The app may not use your camera or photos. To allow it, open Settings and turn on Camera and Photos for this app. You can still attach a PDF.',
      maybeDenied:
        'If the camera stayed dark, open Settings and turn on Camera for this app. You can still attach a PDF.',
      openSettings: 'Open Settings',
      failed: 'That could not be read. Try another photo or a PDF.',
      pdfTooLarge:
        'That PDF is over {{megabytes}} MB. Choose a smaller one, or take a photo.',
      notUploaded: 'Not uploaded',
      kept: 'Your files are still here. Try again, or remove the marked one.',
      notHere: 'Not on this device yet',
      needsSignal:
        'This file is not on this device yet. Connect to the internet to get it.',
      pdfFailed:
        'This PDF can’t be shown here. Save a copy to open it in another app.',
    },
    medical: {
      title: 'Medical record',
      empty:
        'Nothing recorded yet. Add what a crew should know in an emergency.',
      intro:
        'Every field is optional. Write “none” where that is the answer, so that a crew need not guess.',
      edit: 'Edit medical record',
      conditions: 'Conditions',
      medications: 'Medications',
      allergies: 'Allergies',
      fitToDiveUntil: 'Fit to dive until',
      fitHint: 'The last day on your doctor’s certificate.',
      emergencyName: 'Emergency contact',
      emergencyPhone: 'Emergency phone',
      phoneHint: 'Include the country code.',
      blank: 'Not given',
      expired: 'The fitness-to-dive date has passed.',
      share: 'Share with dive centres',
      shareHint:
        'A centre can read it only while your booking with them is confirmed. You see each read below.',
    },
    readers: {
      title: 'Who has read it',
      none: 'Nobody has read your medical record.',
      formerStaff: 'A former member of staff',
      reads_one: 'Read {{count}} time for booking {{reference}}',
      reads_other: 'Read {{count}} times for booking {{reference}}',
    },
    shared: {
      empty:
        'The diver shares a medical record, but has written nothing in it.',
      recorded:
        'Written by the diver who booked, who can see that you read it. It is not saved on this device.',
    },
  },
  refusals: {
    MEDICAL_NOT_SHARED: 'The diver has not shared a medical record.',
    MEDICAL_NOT_CONFIRMED:
      'A shared medical record shows only while the booking is confirmed.',
    MEDICAL_NOT_DIVING:
      'There is no record to show, because no diver on this booking made it with their own account.',
    MEDICAL_CENTRE_SUSPENDED: 'A suspended centre can’t read medical records.',
    TOO_MANY_CERTIFICATIONS:
      'A wallet holds up to {{limit}} certifications. Delete one first.',
    WALLET_FULL:
      'Your wallet is full: it holds up to {{files}} files and {{megabytes}} MB. Remove files that you no longer need.',
    WALLET_FILE_TYPE: 'That file is not a JPEG, a PNG or a PDF.',
    DAMAGED_PDF:
      'That PDF is damaged or incomplete. Download it again, or take a photo.',
  },
  validation: {
    issuedLater: 'Choose today or an earlier day.',
    walletFile:
      'A file is no longer on the server. Save again, or remove it and add it anew.',
  },
};
