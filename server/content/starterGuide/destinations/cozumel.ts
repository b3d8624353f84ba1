import type {StarterDestination} from '../types';

export const cozumel: StarterDestination = {
  key: 'cozumel',
  name: 'Cozumel',
  country: 'MX',
  timeZone: 'America/Cancun',
  lat: 20.42,
  lon: -87.01,
  overview:
    'Cozumel is known for drift diving: the boat drops you on the reef, the current carries you along it, and the boat follows your bubbles. Tall coral buttresses and walls line the south-west coast, most of them inside a national park. Shallower reefs nearer town make a gentle second dive.',
  bestMonths: [3, 4, 5, 6],
  waterTempMinC: 24,
  waterTempMaxC: 28,
  emergencyNumber: '911',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths: null,
    waterTemp: 'https://cozumel4you.com/cozumel-weather',
  },
  rules: [
    {
      text: 'Every diver pays for each day in the national park and wears a wristband as the receipt.',
      source: 'https://www.aquasafari.com/cozumel-reef',
      note: 'Sources disagree on the amount.',
    },
    {
      text: 'Leave gloves and knives behind: the park does not allow them on recreational dives.',
      source:
        'http://www.thisiscozumel.com/things-to-do/dive/368-marine-park-rules',
    },
    {
      text: 'Keep hands and fins off the coral. Fishing, collecting and feeding wildlife are all prohibited.',
      source:
        'http://www.thisiscozumel.com/things-to-do/dive/368-marine-park-rules',
    },
    {
      text: 'Any sunscreen that you wear must be biodegradable.',
      source:
        'http://www.thisiscozumel.com/things-to-do/dive/368-marine-park-rules',
      note: 'The park is said to advise against sunscreen of every kind now, but no source confirms it.',
    },
    {
      text: 'Check that your reef is open before you book. Palancar, Colombia and others in the south have been rested for months at a time.',
      source: 'https://royalresorts.com/blog/?p=53202',
    },
  ],
  sites: [
    {
      key: 'palancar-gardens',
      name: 'Palancar Gardens',
      area: 'Palancar',
      lat: 20.34,
      lon: -87.03,
      minDepthM: 9,
      maxDepthM: 25,
      difficulty: 'moderate',
      kind: 'drift',
      entry: 'boat',
      description:
        'Coral towers stand along the edge of the drop, with sandy lanes between them. Look for grouper and turtles in the open, rays on the sand and lobster under the ledges.',
      typicalConditions:
        'A drift with a pick-up by boat. The seaward side has no bottom within reach.',
      marineLife: ['grouper', 'sea turtle', 'rays', 'lobster'],
      hazards: [
        {
          text: 'Beyond the reef the bottom falls away to great depth',
          source:
            'https://divemasters.se/resources/jsp/displayDiveLocation.jsp?diveLocationId=16',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth:
          'https://divemasters.se/resources/jsp/displayDiveLocation.jsp?diveLocationId=16',
        maxDepth:
          'https://divemasters.se/resources/jsp/displayDiveLocation.jsp?diveLocationId=16',
        marineLife:
          'https://divemasters.se/resources/jsp/displayDiveLocation.jsp?diveLocationId=16',
      },
    },
    {
      key: 'palancar-caves',
      name: 'Palancar Caves',
      area: 'Palancar',
      lat: 20.35,
      lon: -87.03,
      minDepthM: 6,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'reef',
      entry: 'boat',
      description:
        'Huge coral buttresses, cut through by gullies and tunnels. French grunts and snapper gather in the shelter, among plates of sheet coral.',
      typicalConditions:
        'A boat dive that winds in and out of the reef, at times with rock overhead. It calls for steady buoyancy.',
      marineLife: ['French grunt', 'snapper', 'sheet coral'],
      hazards: [
        {
          text: 'The route passes through tunnels and gullies, and the reef goes on past 30 m',
          source:
            'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
        maxDepth:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
        marineLife:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
      },
    },
    {
      key: 'santa-rosa-wall',
      name: 'Santa Rosa Wall',
      area: 'Central reefs',
      lat: 20.38,
      lon: -87.03,
      minDepthM: 18,
      maxDepthM: 30,
      difficulty: 'advanced',
      kind: 'wall',
      entry: 'boat',
      description:
        'A sheer wall that you fly along in the current. Queen angelfish, queen triggerfish and parrotfish add colour, and toadfish hide in the holes.',
      typicalConditions:
        'Deep and often fast, with open water beneath you for the whole dive.',
      marineLife: [
        'queen angelfish',
        'queen triggerfish',
        'parrotfish',
        'toadfish',
      ],
      hazards: [
        {
          text: 'The wall goes much deeper than any recreational limit',
          source:
            'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page79.html',
        },
        {text: 'The current is powerful and can pull downwards', source: null},
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page79.html',
        maxDepth: null,
        marineLife:
          'http://d35gjurzz1vdcl.cloudfront.net/Spring_2014_flip/AlertDiver_Spring2014_web/files/assets/basic-html/page83.html',
      },
    },
    {
      key: 'paso-del-cedral',
      name: 'Paso del Cedral',
      area: 'Central reefs',
      lat: 20.36,
      lon: -87.03,
      minDepthM: 10,
      maxDepthM: 18,
      depthNote:
        'The same source also gives the depth in feet, where it comes to 20 m.',
      difficulty: 'moderate',
      kind: 'drift',
      entry: 'boat',
      description:
        'A low ridge crowded with schools of porkfish and grunts. Nurse sharks rest under the overhangs and southern stingrays cross the sand.',
      typicalConditions:
        'Fairly shallow, but the water moves quickly, so stay with the group.',
      marineLife: ['porkfish', 'grunts', 'nurse shark', 'southern stingray'],
      hazards: [
        {
          text: 'The current runs fast',
          source:
            'http://d35gjurzz1vdcl.cloudfront.net/Spring_2014_flip/AlertDiver_Spring2014_web/files/assets/basic-html/page83.html',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
        maxDepth:
          'http://online.flipbuilder.com/gebcv/zarw/files/basic-html/page112.html',
        marineLife:
          'http://d35gjurzz1vdcl.cloudfront.net/Spring_2014_flip/AlertDiver_Spring2014_web/files/assets/basic-html/page83.html',
      },
    },
    {
      key: 'paradise-reef',
      name: 'Paradise Reef',
      area: 'Near San Miguel',
      lat: 20.47,
      lon: -86.98,
      minDepthM: 12,
      maxDepthM: 14,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'A shallow reef close to town, and a good place to look for the splendid toadfish that Cozumel is known for. Lobster, crab and octopus live in the crevices.',
      typicalConditions:
        'An even depth over a sandy floor. Come up beside your guide’s marker.',
      marineLife: ['splendid toadfish', 'lobster', 'octopus', 'crab'],
      hazards: [
        {
          text: 'Boats come and go from the cruise piers close by',
          source: null,
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: 'http://living-underwater.com/cozumel/reefs/',
        maxDepth: 'http://www.divemasterinternships.com/diving/',
        marineLife: 'http://living-underwater.com/cozumel/reefs/',
      },
    },
    {
      key: 'c-53-felipe-xicotencatl',
      name: 'C-53 Felipe Xicotencatl',
      area: 'Near San Miguel',
      lat: 20.44,
      lon: -87.01,
      minDepthM: 15,
      maxDepthM: 24,
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A former minesweeper, sunk for divers and sitting upright on the sand. Glassy sweepers fill the rooms, with green morays and grouper around the hull.',
      typicalConditions:
        'Current can sweep across the deck. The outside can be toured without going in.',
      marineLife: ['glassy sweeper', 'green moray', 'grouper'],
      hazards: [
        {text: 'Inside the ship there is no direct way up', source: null},
        {text: 'Water can run hard over the wreck', source: null},
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: null,
        maxDepth: 'http://www.divemasterinternships.com/diving/',
        marineLife: null,
      },
    },
  ],
};
