import type {StarterDestination} from '../types';

export const kona: StarterDestination = {
  key: 'kona',
  name: 'Kona, Hawaii',
  country: 'US',
  timeZone: 'Pacific/Honolulu',
  lat: 19.64,
  lon: -156,
  overview:
    'The Kona coast lies in the lee of Hawaii’s volcanoes, where old lava flows make arches, ledges and steep slopes close to land. Its best-known dive is at night, when reef manta rays come to feed in the divers’ lights. Several good sites can be reached from shore.',
  bestMonths: [5, 6, 7, 8, 9],
  waterTempMinC: 23,
  waterTempMaxC: 28,
  emergencyNumber: '911',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://konahonudivers.com/what-are-the-best-months-to-scuba-dive-in-hawaii',
    waterTemp: 'https://kona-scuba-diving.blogspot.com/2007/12/?m=0',
  },
  rules: [
    {
      text: 'Display a dive flag of 12 by 12 inches or more, whether you are on scuba or freediving.',
      source: 'http://dive-flag.com/Hawaii.html',
      note: 'The page quotes state rule HAR 13-245-9 and has no date.',
    },
    {
      text: 'Stay at least 50 yards (45 m) from spinner dolphins. Swimming with them is a federal offence.',
      source:
        'https://fisheries.noaa.gov/pacific-islands/marine-life-viewing-guidelines/viewing-marine-wildlife-hawaii',
      official: true,
    },
    {
      text: 'By federal law, neither people nor boats may approach within 100 yards of a humpback whale.',
      source:
        'https://fisheries.noaa.gov/pacific-islands/marine-life-viewing-guidelines/viewing-marine-wildlife-hawaii',
      official: true,
    },
    {
      text: 'Give turtles 3 m of room and monk seals 15 m, as NOAA recommends.',
      source:
        'https://fisheries.noaa.gov/pacific-islands/marine-life-viewing-guidelines/viewing-marine-wildlife-hawaii',
      official: true,
    },
    {
      text: 'In West Hawaii’s waters you may not spear fish while using scuba or a rebreather.',
      source:
        'https://old.xray-mag.com/content/spearfishing-using-scuba-now-banned-west-hawaii',
      note: 'From a news story of 2013.',
    },
  ],
  sites: [
    {
      key: 'manta-heaven-garden-eel-cove',
      name: 'Manta Heaven (Garden Eel Cove)',
      area: 'North of Kailua',
      lat: 19.74,
      lon: -156.05,
      minDepthM: 12,
      maxDepthM: 21,
      usualDepthM: 14,
      depthNote:
        'One diver’s account: the mantas are watched from 12 to 14 m, and the eels live at 21 m.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'After dark, divers settle on the bottom and point their torches up, and reef manta rays loop through the plankton in the beams. By day there are garden eels on the slope and sometimes spinner dolphins.',
      typicalConditions:
        'Usually dived at night, with several groups in the water and some swell on the bottom.',
      marineLife: ['reef manta ray', 'Hawaiian garden eel', 'spinner dolphin'],
      hazards: [
        {text: 'It is dark, and many boats share the cove', source: null},
        {text: 'Swell pushes you to and fro', source: null},
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth:
          'http://shorediving.com/Earth/Hawaii/TBI/Manta_Ray_Dive/review_863.htm',
        maxDepth:
          'http://shorediving.com/Earth/Hawaii/TBI/Manta_Ray_Dive/review_863.htm',
        marineLife:
          'http://adventurediving.org/garden-eel-cove-exotic-scuba-diving.html',
      },
    },
    {
      key: 'two-step-honaunau-bay',
      name: 'Two Step (Honaunau Bay)',
      area: 'South Kona',
      lat: 19.42,
      lon: -155.91,
      minDepthM: 0,
      maxDepthM: 30,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'Natural steps in the lava lead straight into a bay full of coral, with green turtles, yellow tangs and Moorish idols in the shallows.',
      typicalConditions:
        'A short entry from the rocks. The reef slopes steeply, so set a depth and keep to it.',
      marineLife: ['green turtle', 'yellow tang', 'Moorish idol'],
      hazards: [
        {
          text: 'Sea urchins sit in the holes where you step in',
          source:
            'http://shorediving.com/Earth/Hawaii/TBI/Place_of_Refuge/review_711.htm',
        },
        {
          text: 'The slope goes on past 40 m',
          source:
            'http://shorediving.com/Earth/Hawaii/TBI/Place_of_Refuge/review_711.htm',
        },
      ],
      sources: {
        position: null,
        minDepth:
          'http://online.flipbuilder.com/gebcv/wcvm/files/basic-html/page196.html',
        maxDepth:
          'http://online.flipbuilder.com/gebcv/wcvm/files/basic-html/page196.html',
        marineLife:
          'http://online.flipbuilder.com/gebcv/wcvm/files/basic-html/page196.html',
      },
    },
    {
      key: 'puako',
      name: 'Puako',
      area: 'Kohala',
      lat: 19.97,
      lon: -155.84,
      minDepthM: 6,
      maxDepthM: 21,
      depthNote:
        'These depths are those that divers report for the usual route.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'Fingers of lava and coral reach out from the shore to a drop-off. Look for pufferfish along the reef and garden eels in the sand below.',
      typicalConditions: 'Calmest early in the day, before the wind gets up.',
      marineLife: ['garden eel', 'pufferfish'],
      hazards: [
        {
          text: 'By late morning, wind makes getting in and out harder',
          source: 'https://zentacle.com/Beach/66/puako-village-end',
        },
        {
          text: 'Beyond the edge the bottom goes below 45 m',
          source: 'https://www.zentacle.com/user/dbowers',
        },
      ],
      sources: {
        position: 'OpenDiveMap',
        minDepth: 'https://www.zentacle.com/user/dbowers',
        maxDepth: 'https://zentacle.com/Beach/66/puako-village-end',
        marineLife: 'https://zentacle.com/Beach/66/puako-village-end',
      },
    },
    {
      key: 'golden-arches',
      name: 'Golden Arches',
      area: 'North of Kailua',
      lat: 19.69,
      lon: -156.04,
      minDepthM: 14,
      maxDepthM: 18,
      depthNote: 'These depths rest on a single diver’s account.',
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'Lava arches shelter schools of bluestripe snapper, with butterflyfish and morays on the reef around them.',
      typicalConditions:
        'A boat dive at a steady depth. Swell can be felt under the arches.',
      marineLife: ['bluestripe snapper', 'moray eel', 'butterflyfish'],
      hazards: [{text: 'Swell pushes you to and fro', source: null}],
      sources: {
        position: 'OpenDiveMap',
        minDepth: 'https://edwardjacobs.org/2020/01/wednesday-january-22/',
        maxDepth: 'https://edwardjacobs.org/2020/01/wednesday-january-22/',
        marineLife: null,
      },
    },
    {
      key: 'honokohau-alula-beach',
      name: 'Honokohau (Alula Beach)',
      area: 'North of Kailua',
      lat: 19.67,
      lon: -156.03,
      minDepthM: 6,
      maxDepthM: 18,
      depthNote: 'These depths are one diver’s account of the usual route.',
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'shore',
      description:
        'A small beach beside the harbour entrance gives onto a reef with octopus and morays. Eagle rays and tiger sharks visit the channel.',
      typicalConditions:
        'Not deep, but beside a busy boat channel, so go out and come back under water.',
      marineLife: ['eagle ray', 'tiger shark', 'octopus', 'moray eel'],
      hazards: [
        {
          text: 'Boats pass constantly, so never make the swim at the surface',
          source:
            'https://scubaboard.com/community/threads/notes-on-north-kona-and-south-kohala-shore-dive-sites.460619/page-2',
        },
        {
          text: 'Tiger sharks frequent the harbour entrance',
          source:
            'https://scubaboard.com/community/threads/notes-on-north-kona-and-south-kohala-shore-dive-sites.460619/page-2',
        },
      ],
      sources: {
        position: null,
        minDepth:
          'https://scubaboard.com/community/threads/notes-on-north-kona-and-south-kohala-shore-dive-sites.460619/page-2',
        maxDepth:
          'https://scubaboard.com/community/threads/notes-on-north-kona-and-south-kohala-shore-dive-sites.460619/page-2',
        marineLife:
          'https://scubaboard.com/community/threads/notes-on-north-kona-and-south-kohala-shore-dive-sites.460619/page-2',
      },
    },
  ],
};
