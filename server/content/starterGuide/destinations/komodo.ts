import type {StarterDestination} from '../types';

export const komodo: StarterDestination = {
  key: 'komodo',
  name: 'Komodo',
  country: 'ID',
  timeZone: 'Asia/Makassar',
  lat: -8.55,
  lon: 119.6,
  overview:
    'Tides squeeze between the islands of Komodo National Park and feed reefs thick with fish, sharks and manta rays. The same tides make some of the strongest currents that divers meet, so each dive is timed by the guide. Go by day boat or liveaboard, ideally with some drift dives behind you.',
  bestMonths: [4, 5, 6, 7, 8, 9, 10],
  waterTempMinC: 24,
  waterTempMaxC: 29,
  emergencyNumber: '112',
  emergencyNote:
    'Some districts do not answer 112. For an ambulance, dial 118 or 119 (unsourced).',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://cdn.notroublesjustbubbles.com/diving-destinations/indonesia/komodo/castle-rock',
    waterTemp:
      'https://techdivetravels.com/top-destinations/dive-sites-asia/dive-sites-in-komodo-national-park',
  },
  rules: [
    {
      text: 'You need a ticket for the national park, and must be escorted on the islands where dragons live.',
      source:
        'https://nationalgeographic.grid.id/amp/13308722/lima-hal-ini-perlu-anda-perhatikan-ketika-pergi-ke-taman-nasional-komodo',
      note: 'The source quotes the head of the park. Prices are often revised.',
    },
    {
      text: 'Centres in the operators’ association take at most four divers in a group and insist on dive insurance.',
      source: 'http://www.diveoperatorskomodo.com/about-us/guidelines/',
      note: 'A voluntary code from 2018 rather than a law.',
    },
    {
      text: 'The association’s centres keep try dives and Open Water courses away from Batu Bolong, Castle Rock, Crystal Rock, the Cauldron and Tatawa Kecil.',
      source: 'http://www.diveoperatorskomodo.com/about-us/guidelines/',
      note: 'A voluntary code from 2018 rather than a law.',
    },
    {
      text: 'Divers pay an extra charge for each day, on top of the park ticket.',
      source: null,
    },
    {
      text: 'No coral, shell or animal may be removed from the park.',
      source: null,
    },
  ],
  sites: [
    {
      key: 'batu-bolong',
      name: 'Batu Bolong',
      area: 'Central Komodo',
      lat: -8.54,
      lon: 119.61,
      minDepthM: 3,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'wall',
      entry: 'boat',
      description:
        'A small rock at the surface is the tip of a pinnacle swarming with fish. You zigzag up its lee side past sweetlips, triggerfish, green turtles and whitetip reef sharks.',
      typicalConditions:
        'Dived only on the side that the tide is not hitting. Turn back well before either edge.',
      marineLife: [
        'whitetip reef shark',
        'green turtle',
        'sweetlips',
        'triggerfish',
      ],
      hazards: [
        {
          text: 'Divers have died in the whirlpools and downward currents at the edges, so never leave the lee',
          source: 'http://seaundersea.com/indonesia/komodo/batu-bolong.php',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: 'http://seaundersea.com/indonesia/komodo/batu-bolong.php',
        maxDepth: 'http://seaundersea.com/indonesia/komodo/batu-bolong.php',
        marineLife: 'http://seaundersea.com/indonesia/komodo/batu-bolong.php',
      },
    },
    {
      key: 'castle-rock',
      name: 'Castle Rock',
      area: 'North Komodo',
      lat: -8.43,
      lon: 119.57,
      minDepthM: 5,
      maxDepthM: 40,
      depthNote: 'A second account has the foot of the peak at roughly 30 m.',
      difficulty: 'advanced',
      kind: 'reef',
      entry: 'boat',
      description:
        'A submerged peak in open water, where whitetip reef sharks, trevally and barracuda hunt in the flow among schools of bannerfish.',
      typicalConditions:
        'A quick descent from the boat, then holding a position in the current.',
      marineLife: [
        'whitetip reef shark',
        'bannerfish',
        'barracuda',
        'trevally',
      ],
      hazards: [
        {
          text: 'The current is powerful, so go down without pausing at the surface',
          source: 'http://seaundersea.com/indonesia/komodo/castle-rock.php',
        },
        {
          text: 'Unsuitable until you have experience',
          source:
            'https://cdn.notroublesjustbubbles.com/diving-destinations/indonesia/komodo/castle-rock',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: 'http://seaundersea.com/indonesia/komodo/castle-rock.php',
        maxDepth: 'http://seaundersea.com/indonesia/komodo/castle-rock.php',
        marineLife: 'http://seaundersea.com/indonesia/komodo/castle-rock.php',
      },
    },
    {
      key: 'the-cauldron',
      name: 'The Cauldron',
      area: 'North Komodo',
      lat: -8.46,
      lon: 119.56,
      minDepthM: 12,
      maxDepthM: 25,
      depthNote:
        'These are the depths of the usual route. A second operator puts the bowl at 30 m.',
      difficulty: 'advanced',
      kind: 'drift',
      entry: 'boat',
      description:
        'The tide carries you through a channel, into a bowl in the seabed and out over its lip. Midnight snapper, sweetlips and giant trevally hold in the flow, sometimes with manta rays.',
      typicalConditions:
        'A fast drift whose depth changes quickly. Be ready to vent air.',
      marineLife: [
        'midnight snapper',
        'giant trevally',
        'sweetlips',
        'manta ray',
      ],
      hazards: [
        {
          text: 'The rush through the gap carries divers upwards',
          source: 'https://app.mantawatch.com/divesites/22',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://app.mantawatch.com/divesites/22',
        maxDepth: 'https://app.mantawatch.com/divesites/22',
        marineLife: 'https://app.mantawatch.com/divesites/22',
      },
    },
    {
      key: 'manta-point-karang-makassar',
      name: 'Manta Point (Karang Makassar)',
      area: 'Central Komodo',
      lat: -8.53,
      lon: 119.59,
      minDepthM: 12,
      maxDepthM: 18,
      usualDepthM: 12,
      depthNote:
        'The depths are second-hand, quoted from two operators. Most of the dive is at 12 m.',
      difficulty: 'advanced',
      kind: 'drift',
      entry: 'boat',
      description:
        'A long, flat run of rubble where manta rays feed and stop to be cleaned. You drift until you meet them, then keep low and still.',
      typicalConditions:
        'Shallow, but the current can be very fast and you surface far from where you began.',
      marineLife: ['manta ray'],
      hazards: [
        {
          text: 'The current can be very powerful',
          source:
            'https://www.nusapedia.com/2013/08/5-best-dive-sites-in-komodo-national.html',
        },
        {text: 'Many boats work the same line', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://github.com/dmz34705/dmzscuba-app/blob/aa5e17d6696e49ff13de4342d5700cf5252bca44/scripts/data/depth-research/indonesia-1.json',
        maxDepth:
          'https://github.com/dmz34705/dmzscuba-app/blob/aa5e17d6696e49ff13de4342d5700cf5252bca44/scripts/data/depth-research/indonesia-1.json',
        marineLife:
          'https://www.nusapedia.com/2013/08/5-best-dive-sites-in-komodo-national.html',
      },
    },
    {
      key: 'tatawa-besar',
      name: 'Tatawa Besar',
      area: 'Central Komodo',
      lat: -8.51,
      lon: 119.64,
      minDepthM: 5,
      maxDepthM: 25,
      difficulty: 'moderate',
      kind: 'drift',
      entry: 'boat',
      description:
        'A drift along the island’s coral slope, with hawksbill turtles, cuttlefish, sweetlips and giant trevally on the way.',
      typicalConditions:
        'A steady current along the reef. Where you are dropped decides which way it takes you.',
      marineLife: [
        'hawksbill turtle',
        'cuttlefish',
        'sweetlips',
        'giant trevally',
      ],
      hazards: [
        {
          text: 'At the north end the current divides in two',
          source: 'https://app.mantawatch.com/divesites/27',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://app.mantawatch.com/divesites/27',
        maxDepth: 'https://app.mantawatch.com/divesites/27',
        marineLife: 'https://app.mantawatch.com/divesites/27',
      },
    },
  ],
};
