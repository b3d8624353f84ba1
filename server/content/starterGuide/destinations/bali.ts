import type {StarterDestination} from '../types';

export const bali: StarterDestination = {
  key: 'bali',
  name: 'Bali',
  country: 'ID',
  timeZone: 'Asia/Makassar',
  lat: -8.5,
  lon: 115.55,
  overview:
    'Bali offers two very different seas. At Tulamben, in the north-east, you walk in from a stony beach to a wreck, a wall and black sand full of small creatures. Off Nusa Penida, boats go to manta rays and, in season, sunfish, in water that can be cold and fast. Pack for both.',
  bestMonths: [4, 5, 6, 7, 8, 9, 10, 11],
  waterTempMinC: 18,
  waterTempMaxC: 29,
  emergencyNumber: '112',
  emergencyNote:
    'Some districts do not answer 112. For an ambulance, dial 118 or 119 (unsourced).',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths: null,
    waterTemp:
      'https://twinislanddive.com/2017/03/22/about-crystal-bay/ (minimum, Nusa Penida thermoclines); http://seafocus.com/dive_INDbalitulamben.html (Tulamben 25-29)',
  },
  rules: [
    {
      text: 'Divers and snorkellers from abroad are charged for entering the Nusa Penida Marine Protected Area.',
      source:
        'https://thebalisun.com/bali-officials-defend-adding-snorkeling-and-diving-fee-in-nusa-penida/',
      note: 'Reported as IDR 100,000 since July 2023.',
    },
    {
      text: 'Visitors from abroad owe Bali’s tourist levy, and a separate fee on landing at Nusa Penida.',
      source:
        'https://baliseminyak.com/bali-tourists-urged-to-respect-nusa-penidas-non-negotiable-entry-fee',
      note: 'The source gives IDR 150,000 for the levy and 25,000 for landing.',
    },
    {
      text: 'Indonesian law protects manta rays in all its waters.',
      source: null,
    },
    {
      text: 'Give mantas and sunfish room, as the local code asks: no touching, chasing or cutting them off, and stay clear of where they are cleaned.',
      source: null,
    },
  ],
  sites: [
    {
      key: 'usat-liberty',
      name: 'USAT Liberty',
      area: 'Tulamben',
      lat: -8.27,
      lon: 115.59,
      minDepthM: 5,
      maxDepthM: 30,
      depthNote: 'According to OpenStreetMap, the range is 4 to 35 m.',
      difficulty: 'moderate',
      kind: 'wreck',
      entry: 'shore',
      description:
        'An American army transport, torpedoed in 1942, lies on the slope a short swim from the beach. Soft coral covers her and turtles visit. The shallow end suits new divers and the deep end more experienced ones.',
      typicalConditions:
        'You walk in over loose stones, which is awkward when waves are breaking. The slope lets each diver choose a depth.',
      marineLife: ['sea turtle', 'soft coral'],
      hazards: [
        {
          text: 'Breaking waves can knock you over at the entry',
          source: 'http://seafocus.com/dive_INDbalitulamben.html',
        },
        {text: 'Parts of the wreck may collapse', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://www.originaldiving.com/blog/diving-tulamben',
        maxDepth: 'https://www.originaldiving.com/blog/diving-tulamben',
        marineLife: 'https://www.originaldiving.com/blog/diving-tulamben',
      },
    },
    {
      key: 'tulamben-coral-garden',
      name: 'Tulamben Coral Garden',
      area: 'Tulamben',
      lat: -8.28,
      lon: 115.59,
      minDepthM: 3,
      maxDepthM: 15,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'shore',
      description:
        'A shallow patch of reef in the middle of the bay, made for long, slow dives. Search it for ribbon eels, leaf scorpionfish and ghost pipefish while trevally pass.',
      typicalConditions:
        'Shallow and close to the beach, with the same stony entry as the wreck.',
      marineLife: [
        'ribbon eel',
        'leaf scorpionfish',
        'ghost pipefish',
        'trevally',
      ],
      hazards: [
        {
          text: 'Below the reef, the sand slopes on beyond 40 m',
          source: 'http://coldwaterdiver.net/bali-dives-pt-2/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'http://www.libertydiveresort.com/coral-garden.html',
        maxDepth: 'http://www.libertydiveresort.com/coral-garden.html',
        marineLife: 'http://www.libertydiveresort.com/coral-garden.html',
      },
    },
    {
      key: 'tulamben-drop-off',
      name: 'Tulamben Drop-Off',
      area: 'Tulamben',
      lat: -8.28,
      lon: 115.6,
      minDepthM: 5,
      maxDepthM: 40,
      difficulty: 'moderate',
      kind: 'wall',
      entry: 'shore',
      description:
        'An old lava flow forms a wall at the end of the bay, with large sea fans on its face and cuttlefish and anemones nearer the top.',
      typicalConditions:
        'A beach entry, then a wall with no floor in sight. Watch your gauge.',
      marineLife: ['sea fans', 'cuttlefish', 'anemones'],
      hazards: [
        {
          text: 'The drop goes on below 40 m',
          source: 'http://coldwaterdiver.net/bali-dives-pt-2/',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: null,
        maxDepth: 'http://coldwaterdiver.net/bali-dives-pt-2/',
        marineLife: 'http://coldwaterdiver.net/bali-dives-pt-2/',
      },
    },
    {
      key: 'seraya-secrets',
      name: 'Seraya Secrets',
      area: 'Tulamben',
      lat: -8.29,
      lon: 115.61,
      minDepthM: 3,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'muck',
      entry: 'shore',
      description:
        'Plain black sand that rewards a patient eye with harlequin shrimp, frogfish, seahorses and pipefish.',
      typicalConditions:
        'A slow dive from the beach, down an open slope. Hover rather than kneel.',
      marineLife: ['harlequin shrimp', 'frogfish', 'seahorse', 'pipefish'],
      hazards: [
        {
          text: 'Fish with venomous spines lie buried in the bottom',
          source: null,
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: null,
        maxDepth: null,
        marineLife: 'http://seafocus.com/dive_INDbalitulamben.html',
      },
    },
    {
      key: 'manta-point-nusa-penida',
      name: 'Manta Point (Nusa Penida)',
      area: 'Nusa Penida',
      lat: -8.79,
      lon: 115.53,
      minDepthM: 6,
      maxDepthM: 15,
      depthNote:
        'One diver’s account of the depths around the cleaning station.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Reef manta rays queue over a shallow rock beneath the cliffs to be tended by cleaner wrasse. Divers watch from the edge.',
      typicalConditions:
        'Open to the ocean: expect a bumpy ride, surge on the bottom and cooler water than at Tulamben.',
      marineLife: ['reef manta ray', 'cleaner wrasse'],
      hazards: [
        {
          text: 'The swell can be big',
          source: 'https://nusantaradivebali.com/nusa-penida',
        },
        {
          text: 'Surge throws divers about',
          source:
            'http://sasdasdaf.blogspot.com/2010/05/diving-nusa-penida.html',
        },
        {
          text: 'The water is only 20 to 24 °C',
          source: 'https://nusantaradivebali.com/nusa-penida',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'http://sasdasdaf.blogspot.com/2010/05/diving-nusa-penida.html',
        maxDepth:
          'http://sasdasdaf.blogspot.com/2010/05/diving-nusa-penida.html',
        marineLife: 'https://nusantaradivebali.com/nusa-penida',
      },
    },
    {
      key: 'crystal-bay',
      name: 'Crystal Bay',
      area: 'Nusa Penida',
      lat: -8.72,
      lon: 115.46,
      minDepthM: 6,
      maxDepthM: 30,
      seabedDepthM: 50,
      depthNote:
        'Sunfish are met at about 30 m. The wall carries on to 50 m and more.',
      seasons: [{animal: 'sunfish', months: [7, 8, 9, 10, 11]}],
      difficulty: 'advanced',
      kind: 'reef',
      entry: 'boat',
      description:
        'A sheltered coral bay opens onto a deep slope where sunfish rise to be cleaned by bannerfish and emperor angelfish. The sunfish come from July to November.',
      typicalConditions:
        'Calm inside the bay and quite different outside it, with sudden cold and currents that change without warning.',
      marineLife: ['sunfish', 'bannerfish', 'emperor angelfish'],
      hazards: [
        {
          text: 'Beyond the bay the current is ferocious, and only for the experienced',
          source: 'https://www.tribloo.com/en/dive-sites/175/crystal-bay.html',
        },
        {
          text: 'Cold layers can drop to 18 °C',
          source: 'https://twinislanddive.com/2017/03/22/about-crystal-bay/',
        },
        {text: 'Currents can drag you down', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'http://balistarisland-indonesia.blogspot.com/2015/12/the-stunning-diving-spot-of-crystal-bay.html',
        maxDepth: 'https://www.tribloo.com/en/dive-sites/175/crystal-bay.html',
        marineLife:
          'https://www.tribloo.com/en/dive-sites/175/crystal-bay.html',
      },
    },
  ],
};
