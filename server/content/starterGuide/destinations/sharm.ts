import type {StarterDestination} from '../types';

export const sharm: StarterDestination = {
  key: 'sharm',
  name: 'Ras Mohammed / Sharm el-Sheikh',
  country: 'EG',
  timeZone: 'Africa/Cairo',
  lat: 27.86,
  lon: 34.3,
  overview:
    'At the southern tip of Sinai, desert cliffs drop into the Red Sea as coral walls. Day boats from Sharm el-Sheikh reach Ras Mohammed National Park and the reefs of the Strait of Tiran, and longer trips go to the wrecks to the west. The famous sites have current, and you dive them with a guide.',
  bestMonths: [10, 11],
  waterTempMinC: 22,
  waterTempMaxC: 28,
  emergencyNumber: '123',
  emergencyNote:
    'Dial 123 for an ambulance and 122 for the police (unsourced).',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://afktravel.com/83075/travel-tip-of-the-day-when-to-go-diving-in-sharm-el-sheikh/',
    waterTemp:
      'https://afktravel.com/83075/travel-tip-of-the-day-when-to-go-diving-in-sharm-el-sheikh/',
  },
  rules: [
    {
      text: 'Inside the marine park, remove nothing from the water and give the fish no food.',
      source:
        'http://m.roughguides.com/destinations/africa/egypt/sinai/gulf-coasts/suez-sharm-el-sheikh/protecting-reefs/',
    },
    {
      text: 'It is against the law to leave Egypt with shells or other keepsakes from the sea.',
      source:
        'http://m.roughguides.com/destinations/africa/egypt/sinai/gulf-coasts/suez-sharm-el-sheikh/protecting-reefs/',
    },
    {
      text: 'On air, recreational divers may go no deeper than their training allows and never below 40 m. On nitrox, oxygen pressure may not exceed 1.4.',
      source: 'https://dive-zveri.ru/forum/viewtopic.php?p=102470',
      note: 'From an old copy, on a forum, of a circular of the diving chamber (CDWS). Other pages give 30 m, so ask the chamber.',
    },
    {
      text: 'Visitors to South Sinai must book through a licensed centre and be led by a licensed guide.',
      source:
        'http://www.safareya.com/En/Experience/Lifestyle/New-Rule-Regulating-Water-Activities-Egypt',
    },
    {
      text: 'There is a fee for entering Ras Mohammed National Park.',
      source: 'https://digezz.ch/projekte/sharm-el-sheikh/rasmohammed.html',
      note: 'The amount in the source is out of date.',
    },
  ],
  sites: [
    {
      key: 'shark-and-yolanda-reef',
      name: 'Shark and Yolanda Reef',
      area: 'Ras Mohammed',
      lat: 27.73,
      lon: 34.26,
      minDepthM: 10,
      maxDepthM: 40,
      depthNote: 'A second operator runs it between 15 and 30 m.',
      difficulty: 'advanced',
      kind: 'drift',
      entry: 'boat',
      description:
        'Two coral peaks rise from deep water at the tip of Sinai. You drift along the wall past snapper, barracuda, batfish and jacks, with a chance of grey reef sharks, and finish over a wreck’s spilled cargo.',
      typicalConditions:
        'A drift that begins over open water. The current varies, and can be fierce.',
      marineLife: [
        'snapper',
        'barracuda',
        'batfish',
        'jacks',
        'grey reef shark',
      ],
      hazards: [
        {
          text: 'The current is sometimes very powerful',
          source: 'https://www.redsea-diving.com/shark-jolanda-reefs/',
        },
        {
          text: 'The wall falls for hundreds of metres',
          source: 'http://diverunner.com/19.html',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'http://blog.cassiopeiasafari.com/2012/03/ras-mohamed-shark-and-yolanda-reef/',
        maxDepth:
          'http://blog.cassiopeiasafari.com/2012/03/ras-mohamed-shark-and-yolanda-reef/',
        marineLife:
          'http://blog.cassiopeiasafari.com/2012/03/ras-mohamed-shark-and-yolanda-reef/',
      },
    },
    {
      key: 'jackfish-alley',
      name: 'Jackfish Alley',
      area: 'Ras Mohammed',
      lat: 27.74,
      lon: 34.26,
      minDepthM: 3,
      maxDepthM: 20,
      depthNote:
        'These are the depths of the usual route. One diver logged 26 m.',
      difficulty: 'moderate',
      kind: 'drift',
      entry: 'boat',
      description:
        'The dive starts at caverns full of glassfish, then follows a sandy road where trevally hunt and stingrays and whitetip reef sharks rest.',
      typicalConditions:
        'A drift at moderate depth. The caverns can be passed by.',
      marineLife: ['glassfish', 'trevally', 'stingray', 'whitetip reef shark'],
      hazards: [
        {
          text: 'The caverns have rock overhead',
          source:
            'https://www.diversiondivetravel.com.au/g1208/diving_jackfish_alley.html',
        },
        {
          text: 'Titan triggerfish defend their nests late in the summer',
          source:
            'https://www.diversiondivetravel.com.au/g1208/diving_jackfish_alley.html',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://www.diversiondivetravel.com.au/g1208/diving_jackfish_alley.html',
        maxDepth: 'https://www.oonasdiveclub.com/jack-fish-alley/',
        marineLife:
          'https://www.diversiondivetravel.com.au/g1208/diving_jackfish_alley.html',
      },
    },
    {
      key: 'jackson-reef',
      name: 'Jackson Reef',
      area: 'Strait of Tiran',
      lat: 28.01,
      lon: 34.47,
      minDepthM: 6,
      maxDepthM: 45,
      seabedDepthM: 45,
      depthNote:
        'The 45 m figure is the seabed, which is deeper than recreational divers go.',
      difficulty: 'advanced',
      kind: 'wall',
      entry: 'boat',
      description:
        'The northernmost of Tiran’s reefs has steep, richly grown walls. Turtles and reef sharks follow the edge, and scalloped hammerheads are sometimes met in the blue.',
      typicalConditions:
        'Sheltered by the moorings, but the water speeds up sharply towards the corners.',
      marineLife: [
        'sea turtle',
        'whitetip reef shark',
        'grey reef shark',
        'scalloped hammerhead',
      ],
      hazards: [
        {
          text: 'At the south-west corner the current can be ferocious',
          source: 'https://www.redsea-diving.com/pl/jackson-reef/',
        },
        {
          text: 'Fire coral stings on contact',
          source: 'https://www.redsea-diving.com/pl/jackson-reef/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://www.aquablue-sharm.com/sharm-el-sheikh-dive-sites/',
        maxDepth: 'https://www.redsea-diving.com/pl/jackson-reef/',
        marineLife: 'https://www.redsea-diving.com/pl/jackson-reef/',
      },
    },
    {
      key: 'ss-thistlegorm',
      name: 'SS Thistlegorm',
      area: 'Western wrecks',
      lat: 27.81,
      lon: 33.92,
      minDepthM: 13,
      maxDepthM: 30,
      depthNote: 'Some accounts give 16 to 33 m.',
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A British supply ship, bombed in 1941 with her holds still full of trucks and motorcycles. Grouper live on the wreck and tuna pass above it.',
      typicalConditions:
        'A long boat ride, then a descent on a line in current that can be hard work.',
      marineLife: ['grouper', 'tuna'],
      hazards: [
        {
          text: 'The current can be strenuous',
          source: 'http://www.sinaiblues.com/en/scuba-diving/shipwrecks',
        },
        {text: 'The holds have decks overhead', source: null},
        {text: 'There is live ammunition: touch nothing', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'http://www.sinaiblues.com/en/scuba-diving/shipwrecks',
        maxDepth: 'http://www.sinaiblues.com/en/scuba-diving/shipwrecks',
        marineLife: 'http://www.sinaiblues.com/en/scuba-diving/shipwrecks',
      },
    },
    {
      key: 'ss-dunraven',
      name: 'SS Dunraven',
      area: 'Western wrecks',
      lat: 27.7,
      lon: 34.12,
      minDepthM: 15,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A Victorian steamer lying keel up against the reef. Glassfish swirl inside the hull, with goatfish and scorpionfish around it.',
      typicalConditions:
        'Exposed, so trips depend on the sea. The usual route goes inside the hull.',
      marineLife: ['glassfish', 'goatfish', 'scorpionfish'],
      hazards: [
        {text: 'Beneath the hull there is no direct way up', source: null},
        {text: 'The sea can be rough', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: null,
        marineLife: null,
      },
    },
  ],
};
