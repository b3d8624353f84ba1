import type {StarterDestination} from '../types';

export const okinawa: StarterDestination = {
  key: 'okinawa',
  name: 'Okinawa / Kerama',
  country: 'JP',
  timeZone: 'Asia/Tokyo',
  lat: 26.2,
  lon: 127.33,
  overview:
    'Japan’s subtropical south has shore dives along Okinawa’s main island and boat dives in the Kerama Islands, a ferry ride to the west. Expect coral gardens, sea snakes and caves full of small fish. The shore entries look easy and turn dangerous in waves, so heed the local flags.',
  bestMonths: [4, 5, 6, 7, 8, 9, 10, 11],
  waterTempMinC: 21,
  waterTempMaxC: 30,
  emergencyNumber: '119',
  emergencyNote:
    'Dial 119 for an ambulance and 118 for the coast guard (unsourced).',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths: null,
    waterTemp: null,
  },
  rules: [
    {
      text: 'Okinawa’s law forbids taking any living thing from the sea while on scuba.',
      source:
        'https://www.stripes.com/news/okinawa-fishing-regulations-penalties-outlined-in-dive-report-1.70437',
      note: 'From an older news story that quotes the police and fisheries officers.',
    },
    {
      text: 'You may not use a spear gun, or take coral, turtles or turtle eggs.',
      source:
        'https://www.stripes.com/news/okinawa-fishing-regulations-penalties-outlined-in-dive-report-1.70437',
    },
    {
      text: 'Tickets to the Keramas, by sea or by air, carry a small environmental tax.',
      source: 'https://www.mlit.go.jp/tagengo-db/R1-03051.html',
      official: true,
      note: 'The source gives JPY 100.',
    },
    {
      text: 'Stay out of the water at Cape Maeda when the flag is red or orange.',
      source:
        'https://okinawa.stripes.com/travel/for-safe-swimming-at%C2%A0cape-maeda,-check-the-flag%C2%A0okinawa.html',
    },
  ],
  sites: [
    {
      key: 'cape-maeda-and-blue-cave',
      name: 'Cape Maeda and Blue Cave',
      area: 'Main island',
      lat: 26.45,
      lon: 127.77,
      minDepthM: 3,
      maxDepthM: 30,
      seabedDepthM: 50,
      difficulty: 'advanced',
      kind: 'wall',
      entry: 'shore',
      description:
        'Steps lead down the cliff to a wall and a sea cave lit blue from its mouth. Batfish come up to divers, and clownfish, lionfish and sea snakes live on the reef.',
      typicalConditions:
        'Busy and gentle in a flat sea, but dangerous once waves arrive. The flag at the top says whether it is open.',
      marineLife: ['batfish', 'clownfish', 'lionfish', 'sea snake'],
      hazards: [
        {
          text: 'Rip currents here have drowned many people',
          source:
            'https://okinawa.stripes.com/travel/for-safe-swimming-at%C2%A0cape-maeda,-check-the-flag%C2%A0okinawa.html',
        },
        {
          text: 'Waves break on jagged rock where you get in',
          source:
            'http://what-when-how.com/Tutorial/topic-2006bfmibo/Okinawa-and-the-Ryukyu-Islands-189.html',
        },
        {
          text: 'The wall goes down to 50 m',
          source:
            'http://what-when-how.com/Tutorial/topic-2006bfmibo/Okinawa-and-the-Ryukyu-Islands-189.html',
        },
      ],
      sources: {
        position: null,
        minDepth:
          'http://what-when-how.com/Tutorial/topic-2006bfmibo/Okinawa-and-the-Ryukyu-Islands-189.html',
        maxDepth: 'https://piranha-divers.jp/en/blue-cave-maeda-point',
        marineLife: 'https://piranha-divers.jp/en/blue-cave-maeda-point',
      },
    },
    {
      key: 'sunabe-seawall',
      name: 'Sunabe Seawall',
      area: 'Main island',
      lat: 26.33,
      lon: 127.74,
      minDepthM: 3,
      maxDepthM: 20,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'A reef just over the town’s sea wall, with angelfish, butterflyfish and sea snakes along its channels.',
      typicalConditions:
        'A shore dive that depends on the surf. Watch a few sets of waves before you go in.',
      marineLife: ['sea snake', 'angelfish', 'butterflyfish'],
      hazards: [
        {
          text: 'The rocks at the entry are slick, and waves break on them',
          source:
            'https://bonniewaycott.com/2011/12/09/november-2011-naha-and-the-kerama-islands-okinawa-japan/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: null,
        marineLife:
          'https://bonniewaycott.com/2011/12/09/november-2011-naha-and-the-kerama-islands-okinawa-japan/',
      },
    },
    {
      key: 'nishihama-aka-island',
      name: 'Nishihama (Aka Island)',
      area: 'Kerama Islands',
      lat: 26.2,
      lon: 127.29,
      minDepthM: 5,
      maxDepthM: 25,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Coral outcrops on white sand, each wrapped in golden sweepers and anthias and watched over by tomato grouper.',
      typicalConditions:
        'Quiet or fast according to the tide, so the boat picks its time.',
      marineLife: ['tomato grouper', 'golden sweeper', 'anthias'],
      hazards: [
        {
          text: 'Parts of the tide bring a powerful current',
          source: 'http://pdclub.co.jp/churapara/200703gobies/index.htm',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: 'https://www.freestyle-diving.okinawa/fun/boat/kerama/aka/',
        marineLife: 'https://www.freestyle-diving.okinawa/fun/boat/kerama/aka/',
      },
    },
    {
      key: 'sakubaru-aka-island',
      name: 'Sakubaru (Aka Island)',
      area: 'Kerama Islands',
      lat: 26.18,
      lon: 127.27,
      minDepthM: 5,
      maxDepthM: 25,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Rock ridges split by deep clefts, with sea fans on the walls, anthias and butterflyfish above and gobies below.',
      typicalConditions:
        'A boat dive through confined gullies. Follow the guide in single file.',
      marineLife: ['butterflyfish', 'anthias', 'gobies', 'sea fans'],
      hazards: [
        {
          text: 'It is easy to lose your way among the tight gullies',
          source: 'https://geruma.com/colum/diving_point',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: 'https://geruma.com/colum/diving_point',
        marineLife: 'https://geruma.com/colum/diving_point',
      },
    },
    {
      key: 'nita-cave-zamami-island',
      name: 'Nita Cave (Zamami Island)',
      area: 'Kerama Islands',
      lat: 26.24,
      lon: 127.29,
      minDepthM: 3,
      maxDepthM: 18,
      difficulty: 'advanced',
      kind: 'cave',
      entry: 'boat',
      description:
        'Passages run into the island’s rock, lit by cracks in the roof and crowded with sweepers and soldierfish.',
      typicalConditions:
        'Shallow but enclosed. Take a torch and a guide who knows the way.',
      marineLife: ['sweepers', 'soldierfish'],
      hazards: [
        {
          text: 'The passages are tight and unlit',
          source: 'https://redfin.jp/zamami/areaguide/nitabama.html',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: 'https://redfin.jp/zamami/areaguide/nitabama.html',
        marineLife: 'https://freestyle-diving.okinawa/fun/boat/kerama/zamami',
      },
    },
  ],
};
