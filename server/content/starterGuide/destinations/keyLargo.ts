import type {StarterDestination} from '../types';

export const keyLargo: StarterDestination = {
  key: 'key-largo',
  name: 'Florida Keys (Key Largo)',
  country: 'US',
  timeZone: 'America/New_York',
  lat: 25.08,
  lon: -80.44,
  overview:
    'Key Largo pairs shallow, fishy reefs with large ships sunk for divers, all a boat ride from shore in the Florida Keys National Marine Sanctuary. Newly certified divers get long dives on the reefs, while the deep wrecks are for the experienced. Winter water is much cooler than summer’s.',
  bestMonths: [6, 7, 8, 9, 10],
  waterTempMinC: 21,
  waterTempMaxC: 31,
  emergencyNumber: '911',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://www.scubaboard.com/community/threads/best-time-of-year-for-key-largo.541354/',
    waterTemp: 'https://silentworld.com/water-temperature-in-key-largo-fl/',
  },
  rules: [
    {
      text: 'Fly a diver-down flag whenever you dive or snorkel in the sanctuary.',
      source:
        'https://reefrelief.org/2013/08/florida-keys-national-marine-sanctuary-regulations-sanctuary-wide',
      note: 'From a summary, dated 2013, of 15 CFR 922 subpart P.',
    },
    {
      text: 'Keep close to the flag: no more than 300 ft (91 m) away in open water, or 100 ft (30 m) in a channel.',
      source:
        'https://www.ynyoo.com/travel-advice/general-travel-tips/41000.html',
      note: 'The source is a page for snorkellers and others differ, but these distances agree with Florida Statutes 327.331.',
    },
    {
      text: 'Throughout the sanctuary it is an offence to touch, harm or remove coral or live rock.',
      source:
        'https://reefrelief.org/2013/08/florida-keys-national-marine-sanctuary-regulations-sanctuary-wide',
    },
    {
      text: 'In a Sanctuary Preservation Area, take no marine life, and tie up to a vacant mooring instead of anchoring.',
      source: 'https://floridakeys.noaa.gov/zones/spas/welcome.html',
      official: true,
      note: 'The page has no date, and makes some exceptions for fishing.',
    },
    {
      text: 'Leave wreck artefacts and other historical objects exactly where they lie.',
      source:
        'https://reefrelief.org/2013/08/florida-keys-national-marine-sanctuary-regulations-sanctuary-wide',
    },
  ],
  sites: [
    {
      key: 'molasses-reef',
      name: 'Molasses Reef',
      area: 'Reefs',
      lat: 25.01,
      lon: -80.38,
      minDepthM: 6,
      maxDepthM: 12,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'Ridges of coral and sand channels spread over a wide, shallow area. Nurse sharks, spotted eagle rays and turtles pass through, among morays and parrotfish.',
      typicalConditions:
        'Shallow dives from a mooring, with many other boats about.',
      marineLife: [
        'nurse shark',
        'spotted eagle ray',
        'sea turtle',
        'moray eel',
        'parrotfish',
      ],
      hazards: [
        {
          text: 'The seaward side slopes down to roughly 27 m',
          source: 'https://www.amoray.com/dive-sites/',
        },
        {text: 'Boats pass overhead', source: null},
      ],
      sources: {
        position: null,
        minDepth: 'http://www.bluewaterdiver.net/elbow.htm',
        maxDepth: 'http://www.bluewaterdiver.net/elbow.htm',
        marineLife: 'http://www.bluewaterdiver.net/elbow.htm',
      },
    },
    {
      key: 'christ-of-the-abyss-key-largo-dry-rocks',
      name: 'Christ of the Abyss (Key Largo Dry Rocks)',
      area: 'Reefs',
      lat: 25.12,
      lon: -80.3,
      minDepthM: 2,
      maxDepthM: 8,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'A bronze statue stands with raised arms between coral ridges, shallow enough to see from the surface. Barracuda hover near the big brain corals.',
      typicalConditions:
        'So shallow that any swell moves you about, and shared with snorkelling trips.',
      marineLife: ['barracuda', 'brain coral'],
      hazards: [
        {text: 'The statue is coated in stinging fire coral', source: null},
        {text: 'Swell pushes you to and fro', source: null},
        {text: 'The surface is busy with swimmers and boats', source: null},
      ],
      sources: {
        position: null,
        minDepth: null,
        maxDepth: 'https://keysdiver.com/Pages/reefs.htm',
        marineLife: 'https://keysdiver.com/Pages/reefs.htm',
      },
    },
    {
      key: 'benwood',
      name: 'Benwood',
      area: 'Wrecks',
      lat: 25.05,
      lon: -80.33,
      minDepthM: 8,
      maxDepthM: 14,
      depthNote: 'Some accounts put the deepest part at 17 or 18 m.',
      difficulty: 'easy',
      kind: 'wreck',
      entry: 'boat',
      description:
        'The broken, open remains of a wartime freighter make a good first wreck. Grunts, porkfish and goatfish pack the plating.',
      typicalConditions:
        'A shallow boat dive with time to see the whole wreck.',
      marineLife: ['grunts', 'porkfish', 'goatfish'],
      hazards: [
        {
          text: 'Boats pass overhead',
          source: 'http://www.divedocumentaries.com/',
        },
      ],
      sources: {
        position: 'http://www.divedocumentaries.com/',
        minDepth: 'http://sopdivers.com/wreck-dive-sites.html',
        maxDepth: 'http://sopdivers.com/wreck-dive-sites.html',
        marineLife: null,
      },
    },
    {
      key: 'uss-spiegel-grove',
      name: 'USS Spiegel Grove',
      area: 'Wrecks',
      lat: 25.07,
      lon: -80.31,
      minDepthM: 18,
      maxDepthM: 40,
      depthNote: 'Some accounts put the sand at 41 to 43 m.',
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A navy landing ship too large to see in one dive. Clouds of silversides draw jacks and barracuda to the upper decks.',
      typicalConditions:
        'A descent down a mooring line, often in hard current, for a short and deep visit.',
      marineLife: ['barracuda', 'jacks', 'silversides'],
      hazards: [
        {
          text: 'Deep throughout, so centres expect an advanced card',
          source: 'http://sopdivers.com/wreck-dive-sites.html',
        },
        {
          text: 'Stay outside unless you are trained to enter wrecks',
          source: 'http://sopdivers.com/wreck-dive-sites.html',
        },
        {text: 'The current can be powerful', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'http://www.scubadiving.com/travel/florida-florida-keys/florida-keys-wreck-guide',
        maxDepth:
          'http://www.scubadiving.com/travel/florida-florida-keys/florida-keys-wreck-guide',
        marineLife:
          'http://www.scubadiving.com/travel/florida-florida-keys/florida-keys-wreck-guide',
      },
    },
    {
      key: 'uscgc-duane',
      name: 'USCGC Duane',
      area: 'Wrecks',
      lat: 24.99,
      lon: -80.38,
      minDepthM: 15,
      maxDepthM: 38,
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A coast guard cutter standing upright in open water. Great barracuda stack up around the mast, and bull sharks sometimes pass.',
      typicalConditions:
        'Exposed to current, with most of the ship well below the Open Water limit.',
      marineLife: ['great barracuda', 'bull shark'],
      hazards: [
        {
          text: 'Moving water on the line and the wreck',
          source: 'http://www.divedocumentaries.com/',
        },
        {
          text: 'For advanced divers, with depths of as much as 40 m',
          source: 'http://www.divedocumentaries.com/',
        },
      ],
      sources: {
        position: 'http://www.divedocumentaries.com/',
        minDepth: 'http://keylargowrecks.com/wrecks.html',
        maxDepth: 'http://keylargowrecks.com/wrecks.html',
        marineLife: 'http://keylargowrecks.com/wrecks.html',
      },
    },
  ],
};
