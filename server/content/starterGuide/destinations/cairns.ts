import type {StarterDestination} from '../types';

export const cairns: StarterDestination = {
  key: 'cairns',
  name: 'Cairns / Great Barrier Reef',
  country: 'AU',
  timeZone: 'Australia/Brisbane',
  lat: -16.92,
  lon: 145.78,
  overview:
    'Cairns is the main gateway to the Great Barrier Reef. Day boats go to the outer reefs for easy dives among hard coral, turtles and giant clams. The Ribbon Reefs lie much farther north and take a liveaboard. If you plan a course, read the medical rules before you travel.',
  bestMonths: [6, 7, 8, 9, 10, 11],
  waterTempMinC: 23,
  waterTempMaxC: 30,
  emergencyNumber: '000',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths: null,
    waterTemp: null,
  },
  rules: [
    {
      text: 'Your operator collects an environmental management charge as part of every reef trip.',
      source:
        'https://123dok.com/au/docs/trip-today-helping-protect-gbrmpa-elibrary.10748549',
      note: 'From a copy of the park authority’s leaflet, whose amount is out of date.',
    },
    {
      text: 'In Queensland you must declare your medical history before a try dive or a first course.',
      source:
        'https://zoelaw.ai/legislation/safety-in-recreational-water-activities-regulation-2024/sections/sec.10',
      note: 'From a copy of the 2024 regulation, section 10.',
    },
    {
      text: 'A first course needs a doctor’s dive medical if you are 45 or older, if your BMI and waist exceed the limits, or if your declaration raises a concern.',
      source:
        'https://www.brisbanediveacademy.com.au/pages/diving-medical-requirements',
    },
    {
      text: 'The marine park strictly limits fishing and the taking of coral, shells and artefacts.',
      source: 'https://liquisearch.com/great_barrier_reef_marine_park',
      note: 'From an old copy of an encyclopedia’s article.',
    },
    {
      text: 'Nothing may be taken in a green zone, and collecting coral needs a permit.',
      source: null,
    },
  ],
  sites: [
    {
      key: 'norman-reef-troppos',
      name: 'Norman Reef (Troppos)',
      area: 'Outer reef',
      lat: -16.42,
      lon: 146,
      minDepthM: 10,
      maxDepthM: 20,
      depthNote:
        'The depths describe the whole of Norman Reef, where a few slopes go below 30 m.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Coral heads and gullies on an outer reef that day boats visit. Giant clams sit on the sand, with turtles and morays about.',
      typicalConditions:
        'Dived from a mooring behind the reef. Cover your skin in the jellyfish season.',
      marineLife: ['giant clam', 'sea turtle', 'moray eel'],
      hazards: [
        {text: 'Some passages have coral overhead', source: null},
        {
          text: 'November to May is the season for stinging jellyfish',
          source: null,
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://www.lastminutedaytours.com.au/attractions/norman-reef/',
        maxDepth:
          'https://www.lastminutedaytours.com.au/attractions/norman-reef/',
        marineLife:
          'https://www.lastminutedaytours.com.au/attractions/norman-reef/',
      },
    },
    {
      key: 'flynn-reef-coral-gardens',
      name: 'Flynn Reef (Coral Gardens)',
      area: 'Outer reef',
      lat: -16.74,
      lon: 146.26,
      minDepthM: 5,
      maxDepthM: 20,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Terraces of hard coral step down from the shallows, home to anemonefish and green turtles.',
      typicalConditions:
        'A day-boat dive with plenty to see near the surface. Cover your skin in the jellyfish season.',
      marineLife: ['green turtle', 'anemonefish', 'hard coral'],
      hazards: [
        {
          text: 'November to May is the season for stinging jellyfish',
          source: null,
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: null,
        maxDepth: null,
        marineLife: null,
      },
    },
    {
      key: 'cod-hole',
      name: 'Cod Hole',
      area: 'Ribbon Reefs',
      lat: -14.66,
      lon: 145.66,
      minDepthM: 10,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'Potato cod as big as a diver come close to look at you, often with Napoleon wrasse. It lies about 250 km from Cairns and is reached only by liveaboard.',
      typicalConditions:
        'The tide runs through the gap in the reef beside the site.',
      marineLife: ['potato cod', 'Napoleon wrasse'],
      hazards: [
        {
          text: 'The cod may barge into you',
          source: 'http://50greatdives.com/listing/cod-hole/',
        },
        {text: 'The current follows the tide', source: null},
        {text: 'Medical care is a long way off', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'http://50greatdives.com/listing/cod-hole/',
        maxDepth: 'http://50greatdives.com/listing/cod-hole/',
        marineLife: 'http://50greatdives.com/listing/cod-hole/',
      },
    },
    {
      key: 'steves-bommie',
      name: "Steve's Bommie",
      area: 'Ribbon Reefs',
      lat: -15.5,
      lon: 145.79,
      minDepthM: 6,
      maxDepthM: 35,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'A single coral tower that you spiral up, from barracuda and bigeye trevally in the open to stonefish and leaf scorpionfish on the top. Only liveaboards come here.',
      typicalConditions:
        'Exposed on all sides, with more flow when the tides are large.',
      marineLife: [
        'bigeye trevally',
        'barracuda',
        'stonefish',
        'leaf scorpionfish',
        'sea turtle',
      ],
      hazards: [
        {
          text: 'Stonefish are venomous and hard to see',
          source: 'http://nigelmarshphotography.com/ribbons-depth.html',
        },
        {
          text: 'Large tides bring current',
          source:
            'https://www.spiritoffreedom.com.au/reports/3-day-cod-hole-and-ribbon-reefs-26',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'http://nigelmarshphotography.com/ribbons-depth.html',
        maxDepth:
          "http://rudy.hemnet.com.au/Mike%20Ball%202009/steve's%20bommie%20200509.htm",
        marineLife: 'http://nigelmarshphotography.com/ribbons-depth.html',
      },
    },
    {
      key: 'lighthouse-bommie',
      name: 'Lighthouse Bommie',
      area: 'Ribbon Reefs',
      lat: -14.88,
      lon: 145.69,
      minDepthM: 5,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'A slim pinnacle on open sand, visited by sea snakes and green turtles. A disco clam flashes in one of its hollows. Only liveaboards come here.',
      typicalConditions:
        'Little shelter from moving water, except behind the pinnacle itself.',
      marineLife: ['sea snake', 'green turtle', 'disco clam'],
      hazards: [
        {text: 'Water can run hard around the pinnacle', source: null},
        {text: 'Medical care is a long way off', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: null,
        maxDepth: null,
        marineLife:
          'https://www.spiritoffreedom.com.au/reports/3-day-cod-hole-and-ribbon-reefs-26',
      },
    },
  ],
};
