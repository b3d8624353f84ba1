import type {StarterDestination} from '../types';

export const gozo: StarterDestination = {
  key: 'gozo',
  name: 'Gozo, Malta',
  country: 'MT',
  timeZone: 'Europe/Malta',
  lat: 36.05,
  lon: 14.25,
  overview:
    'Malta’s smaller sister island is about scenery: arches, tunnels and caves in limestone cliffs, and ships sunk for divers. Nearly everything is dived from shore, and the island is small enough to drive to whichever coast is out of the wind. The sea is cold in winter and warm by late summer.',
  bestMonths: [5, 6, 7, 8, 9, 10],
  waterTempMinC: 14,
  waterTempMaxC: 26,
  emergencyNumber: '112',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'http://thedivingguide.com/information/europe/malta/getting-around/',
    waterTemp: 'http://maltatreasure.com/diving-2/',
  },
  rules: [
    {
      text: 'Before your first dive, sign in at a licensed centre and show your certification.',
      source: 'http://www.visitmalta.com/nl/tips-for-divers',
      official: true,
    },
    {
      text: 'All divers fill in a medical form, and the centre can ask for a doctor’s signed clearance.',
      source: 'http://www.visitmalta.com/nl/tips-for-divers',
      official: true,
    },
    {
      text: 'To dive with no instructor, you must be certified to 30 m.',
      source: 'http://www.mobydivesgozo.com/dive-sites/dive-regulations/',
      note: 'Two operators give this reading of Legal Notice 359 of 2012.',
    },
    {
      text: 'Mark your dive with a surface buoy or the Code A flag.',
      source: 'http://www.visitmalta.com/nl/tips-for-divers',
      official: true,
    },
    {
      text: 'You may not spear fish on scuba, or fish in any way in a marine conservation area.',
      source: 'http://www.mobydivesgozo.com/dive-sites/dive-regulations/',
    },
    {
      text: 'A parent or guardian must agree in writing before a minor dives.',
      source: 'http://www.visitmalta.com/nl/tips-for-divers',
      official: true,
    },
  ],
  sites: [
    {
      key: 'blue-hole',
      name: 'Blue Hole',
      area: 'Dwejra',
      lat: 36.05,
      lon: 14.19,
      minDepthM: 7,
      maxDepthM: 26,
      depthNote: 'The arch that leads out of the pool is at 7 m.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'A round pool in the rock shelf opens through an arch onto the sea. Beyond lie the fallen blocks of the Azure Window, with morays in the cracks.',
      typicalConditions:
        'The pool is sheltered, but swell washes over the shelf. It is a fair walk in full equipment.',
      marineLife: ['moray eel'],
      hazards: [
        {
          text: 'The rubble of the Azure Window goes down to between 40 and 50 m',
          source:
            'https://issuu.com./visitgozo/docs/_actual__visitgozo_top12divingsites_forissue',
        },
        {text: 'In swell, climbing out is dangerous', source: null},
        {text: 'The path is uneven rock', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'http://www.maltascuba.com/index.php?id=sites-1',
        maxDepth:
          'https://deexoticislands.blogspot.com/2018/04/best-diving-sites-in-gozo.html',
        marineLife: 'http://www.maltascuba.com/index.php?id=sites-1',
      },
    },
    {
      key: 'inland-sea-and-tunnel',
      name: 'Inland Sea and Tunnel',
      area: 'Dwejra',
      lat: 36.05,
      lon: 14.19,
      minDepthM: 3,
      maxDepthM: 26,
      difficulty: 'advanced',
      kind: 'cave',
      entry: 'shore',
      description:
        'From a shallow lagoon, a tall crack runs through the cliff towards a window of deep blue. Cardinalfish keep to the shade, with damselfish and octopus outside.',
      typicalConditions:
        'An easy entry, then a passage that deepens as it goes, with boats above you.',
      marineLife: ['cardinalfish', 'damselfish', 'octopus'],
      hazards: [
        {
          text: 'Sightseeing boats run through the tunnel, so do not surface there',
          source:
            'http://learntodivetoday.wordpress.com/2011/09/21/malta-the-inland-sea-gozo/',
        },
        {
          text: 'At the far end the bottom is at 35 m or deeper',
          source: 'https://diveonmalta.com/inland-sea-2/',
        },
      ],
      sources: {
        position: null,
        minDepth:
          'http://learntodivetoday.wordpress.com/2011/09/21/malta-the-inland-sea-gozo/',
        maxDepth:
          'http://learntodivetoday.wordpress.com/2011/09/21/malta-the-inland-sea-gozo/',
        marineLife: null,
      },
    },
    {
      key: 'mv-karwela',
      name: 'MV Karwela',
      area: 'South coast',
      lat: 36.02,
      lon: 14.29,
      minDepthM: 30,
      maxDepthM: 42,
      seabedDepthM: 42,
      depthNote:
        'The seabed is deeper than recreational divers go. OpenStreetMap puts it at 44 m.',
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'shore',
      description:
        'A passenger ferry sunk for divers, upright on the sand and known for her staircase. Bream and barracuda circle the decks.',
      typicalConditions:
        'Reached from shore, but deep from the first moment on the wreck. It needs deep training and a gas plan.',
      marineLife: ['bream', 'barracuda'],
      hazards: [
        {
          text: 'So deep that decompression stops are probable',
          source: 'http://www.kildare.ie/nsac/archives/gozo_the_return.html',
        },
        {text: 'Inside the ferry there is no direct way up', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: 'https://diveonmalta.com/dive-sites/mv-karwela/',
        marineLife:
          'https://timetodive.com/blog/explore_dive_enjoy_wrecks_of_malta/',
      },
    },
    {
      key: 'cathedral-cave',
      name: 'Cathedral Cave',
      area: 'North coast',
      lat: 36.08,
      lon: 14.23,
      minDepthM: 5,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'cave',
      entry: 'shore',
      description:
        'A narrow sea gorge leads to a domed cave where you can surface in blue light. Octopus, grouper and scorpionfish live among the boulders outside.',
      typicalConditions: 'For calm days only, as swell funnels into the gorge.',
      marineLife: ['octopus', 'grouper', 'scorpionfish', 'sea bream'],
      hazards: [
        {text: 'Part of the dive has rock overhead', source: null},
        {text: 'Many steps, then a long swim at the surface', source: null},
        {text: 'Waves build in the gorge', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://www.divesystemsmalta.com/cathedral-cave',
        maxDepth: 'https://www.divesystemsmalta.com/cathedral-cave',
        marineLife: 'https://www.divesystemsmalta.com/cathedral-cave',
      },
    },
    {
      key: 'reqqa-point',
      name: 'Reqqa Point',
      area: 'North coast',
      lat: 36.08,
      lon: 14.24,
      minDepthM: 6,
      maxDepthM: 60,
      usualDepthM: 30,
      seabedDepthM: 60,
      depthNote:
        'The wall ends at 60 m, or 70 m according to OpenStreetMap, which gives 30 m for a typical dive.',
      difficulty: 'advanced',
      kind: 'wall',
      entry: 'shore',
      description:
        'A headland whose sponge-covered wall drops straight into deep water. Dentex and grouper hunt along it.',
      typicalConditions:
        'Open to the north. You leave by a ladder, so judge the sea before you jump in.',
      marineLife: ['dentex', 'grouper', 'sponges'],
      hazards: [
        {
          text: 'The wall goes much deeper than any recreational limit',
          source:
            'https://deexoticislands.blogspot.com/2018/04/best-diving-sites-in-gozo.html',
        },
        {text: 'In swell, the ladder is dangerous to climb', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth:
          'https://deexoticislands.blogspot.com/2018/04/best-diving-sites-in-gozo.html',
        marineLife:
          'https://deexoticislands.blogspot.com/2018/04/best-diving-sites-in-gozo.html',
      },
    },
  ],
};
