import type {StarterDestination} from '../types';

export const bonaire: StarterDestination = {
  key: 'bonaire',
  name: 'Bonaire',
  country: 'BQ',
  timeZone: 'America/Kralendijk',
  lat: 12.15,
  lon: -68.28,
  overview:
    'Bonaire is the place for diving at your own pace. A marine park surrounds the island, and the reef runs so close to the sheltered west coast that you can park, kit up and wade in. The water stays warm and every month is in season. Allow time on your first day for the park’s fee and orientation.',
  bestMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  waterTempMinC: 26,
  waterTempMaxC: 29,
  emergencyNumber: '911',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://delightfuldepartures.blogspot.com/2011/01/bonaire-bits-bonaire-national-marine.html',
    waterTemp:
      'https://delightfuldepartures.blogspot.com/2011/01/bonaire-bits-bonaire-national-marine.html',
  },
  rules: [
    {
      text: 'Pay the nature fee before you enter the marine park. One payment covers the calendar year.',
      source: 'https://bonairepros.com/blog/how-to-pay-your-bonaire-nature-fee',
      note: 'Reported as USD 40 since 2023. Older pages give 25 or 45.',
    },
    {
      text: 'Your operator must brief you on the park and take you on an orientation dive at the start of every stay.',
      source:
        'https://stinapabonaire.org/bonaire-national/rules-and-regulations/',
      official: true,
      note: 'From a page dated 2018. The park’s newer diving page asks for the orientation dive too.',
    },
    {
      text: 'Gloves and knee pads are allowed only with a medical exemption from the park.',
      source: 'https://stinapabonaire.org/rules-and-regulations/diving/',
      official: true,
    },
    {
      text: 'The Queen Maxima and King Willem-Alexander reserves are off limits, as is any site shut because of coral disease.',
      source: 'https://stinapabonaire.org/rules-and-regulations/diving/',
      official: true,
    },
    {
      text: 'Carry and use a surface marker buoy, keep your hands off the animals and give them no food.',
      source: 'https://stinapabonaire.org/rules-and-regulations/diving/',
      official: true,
    },
    {
      text: 'Take nothing from the sea, alive or dead, and bring no spearfishing equipment.',
      source:
        'https://stinapabonaire.org/bonaire-national/rules-and-regulations/',
      official: true,
      note: 'From a page dated 2018.',
    },
  ],
  sites: [
    {
      key: 'hilma-hooker',
      name: 'Hilma Hooker',
      area: 'South coast',
      lat: 12.1,
      lon: -68.29,
      minDepthM: 18,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'shore',
      description:
        'A freighter lying on her side on the sand, within swimming distance of the beach. Tarpon and barracuda hang around the hull. Even the top of the wreck is at the Open Water limit.',
      typicalConditions:
        'A shore entry and a swim out, then a dive that is deep from start to finish, so bottom time is short.',
      marineLife: ['tarpon', 'barracuda', 'moray eel'],
      hazards: [
        {text: 'The whole wreck lies deep', source: null},
        {text: 'The hull has compartments with no direct way up', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        maxDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        marineLife:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
      },
    },
    {
      key: '1000-steps',
      name: '1000 Steps',
      area: 'North coast',
      lat: 12.21,
      lon: -68.32,
      minDepthM: 6,
      maxDepthM: 30,
      depthNote: 'One other account puts the range at 3 to 37 m.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'A limestone stairway leads down to a small beach and a slope of star coral, where hawksbill turtles feed and sergeant majors guard their patches.',
      typicalConditions:
        'A sloping reef on the sheltered side of the island, where you choose your own depth. The hard work is on land.',
      marineLife: ['hawksbill turtle', 'sergeant major', 'star coral'],
      hazards: [
        {
          text: 'You carry all your equipment down and back up many steps',
          source:
            'http://delightfuldepartures.blogspot.com/2011/02/bonaire-bits-so-many-dive-sites.html',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        maxDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        marineLife:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
      },
    },
    {
      key: 'salt-pier',
      name: 'Salt Pier',
      area: 'South coast',
      lat: 12.08,
      lon: -68.28,
      minDepthM: 3,
      maxDepthM: 18,
      usualDepthM: 15,
      depthNote: 'Few dives here go below 15 m.',
      difficulty: 'easy',
      kind: 'reef',
      entry: 'shore',
      description:
        'The legs of the salt works’ jetty form a shallow forest that shelters snapper and barracuda. Search the pillars slowly for frogfish, seahorses and octopus.',
      typicalConditions:
        'Shallow, with an entry from the beach. It is a working pier, so look for ships before you kit up.',
      marineLife: ['barracuda', 'snapper', 'frogfish', 'seahorse', 'octopus'],
      hazards: [
        {
          text: 'No diving when a ship is alongside',
          source: 'http://www.feelbonaire.com/listings/diving-caribbean-sea/',
        },
        {
          text: 'The pilings can cut',
          source: 'http://www.feelbonaire.com/listings/diving-caribbean-sea/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'https://mar-and-c.com/?p=163',
        maxDepth: 'http://www.feelbonaire.com/listings/diving-caribbean-sea/',
        marineLife: 'http://www.feelbonaire.com/listings/diving-caribbean-sea/',
      },
    },
    {
      key: 'karpata',
      name: 'Karpata',
      area: 'North coast',
      lat: 12.22,
      lon: -68.35,
      minDepthM: 5,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'wall',
      entry: 'shore',
      description:
        'A steep reef hung with sea fans, near the northern end of the coast road. Green turtles and parrotfish work along the top of it.',
      typicalConditions:
        'Waves can break on the rocks where you get in and out. The slope has no floor to stop at.',
      marineLife: ['green turtle', 'parrotfish', 'sea fans'],
      hazards: [
        {text: 'Waves break over the rocks at the entry', source: null},
        {text: 'The drop goes on past 30 m', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        maxDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        marineLife: null,
      },
    },
    {
      key: 'alice-in-wonderland',
      name: 'Alice in Wonderland',
      area: 'South coast',
      lat: 12.1,
      lon: -68.29,
      minDepthM: 9,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'Two reefs run side by side with a sand channel between them. Garden eels sway in the sand, and French angelfish and parrotfish patrol the coral.',
      typicalConditions:
        'A beach entry onto the inner reef. Crossing to the outer one adds depth and distance.',
      marineLife: ['garden eel', 'French angelfish', 'parrotfish'],
      hazards: [
        {
          text: 'The second reef draws divers deeper than they planned',
          source:
            'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        maxDepth:
          'https://scottjayabraham.wordpress.com/2016/03/09/diving-in-bonaire-from-karpata-to-hilma-hookers/',
        marineLife: null,
      },
    },
  ],
};
