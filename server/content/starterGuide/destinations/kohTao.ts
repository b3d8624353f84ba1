import type {StarterDestination} from '../types';

export const kohTao: StarterDestination = {
  key: 'koh-tao',
  name: 'Koh Tao',
  country: 'TH',
  timeZone: 'Asia/Bangkok',
  lat: 10.1,
  lon: 99.83,
  overview:
    'Koh Tao is a small island in the Gulf of Thailand where a great many divers take their first course. The water is warm, the bays are shallow and most boat rides are short. Offshore pinnacles add depth, schooling fish and the occasional whale shark.',
  bestMonths: [3, 4, 5, 6, 7, 8, 9, 10],
  waterTempMinC: 27,
  waterTempMaxC: 31,
  emergencyNumber: '1669',
  emergencyNote:
    'Dial 1669 for an ambulance and 191 for the police (unsourced).',
  sources: {
    timeZone: 'tzdata zone.tab',
    position: null,
    emergencyNumber: 'libphonenumber',
    bestMonths:
      'https://divenewzealand.co.nz/koh-tao-dive-capital-of-the-world/',
    waterTemp: null,
  },
  rules: [
    {
      text: 'To take a camera under water, you must be able to show an advanced card or 40 logged dives.',
      source:
        'https://www.globalsouthworld.com/article/thailand-bans-beginner-divers-from-using-cameras-to-save-coral-reefs',
      note: 'Several reports describe this national rule, which runs for five years from 22 April 2025.',
    },
    {
      text: 'A certified supervisor must go with every four divers, or every two people on a try dive.',
      source:
        'https://www.pattayamail.com/latestnews/news/new-nationwide-marine-protection-rules-now-in-effect-what-pattaya-divers-and-snorkelers-need-to-know-503181',
    },
    {
      text: 'Do not handle sea life, feed the fish, kick up the bottom or drop litter.',
      source:
        'https://www.explore-thailand.org/post/stricter-regulations-for-diving-activities-now-in-effect-in-thailand-new-national-measures-aim-to-p',
    },
    {
      text: 'Snorkel over coral only where 2 m of water covers it, and in a life vest unless you hold a suitable certification.',
      source:
        'https://www.deeperblue.com/thailand-bans-new-divers-from-using-cameras-in-the-water/',
    },
  ],
  sites: [
    {
      key: 'chumphon-pinnacle',
      name: 'Chumphon Pinnacle',
      area: 'Offshore pinnacles',
      lat: 10.17,
      lon: 99.78,
      minDepthM: 12,
      maxDepthM: 35,
      difficulty: 'advanced',
      kind: 'reef',
      entry: 'boat',
      description:
        'Granite peaks carpeted in anemones and their pink anemonefish, circled by barracuda and grouper. Whale sharks turn up now and then.',
      typicalConditions:
        'Open water with nothing shallow to finish on, so the ascent is made on a line.',
      marineLife: ['whale shark', 'barracuda', 'grouper', 'pink anemonefish'],
      hazards: [
        {
          text: 'The bottom goes below 40 m',
          source: 'https://divepacific.co.nz/post/diving-diversity-in-thailand',
        },
        {
          text: 'Lower down, the water turns cold and cloudy',
          source:
            'https://divenewzealand.co.nz/koh-tao-dive-capital-of-the-world/',
        },
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth:
          'https://divenewzealand.co.nz/koh-tao-dive-capital-of-the-world/',
        maxDepth:
          'https://divenewzealand.co.nz/koh-tao-dive-capital-of-the-world/',
        marineLife:
          'https://divepacific.co.nz/post/diving-diversity-in-thailand',
      },
    },
    {
      key: 'sail-rock',
      name: 'Sail Rock',
      area: 'Offshore pinnacles',
      lat: 9.95,
      lon: 99.99,
      minDepthM: 1,
      maxDepthM: 35,
      depthNote: 'One magazine puts the bottom at 40 m or deeper.',
      difficulty: 'moderate',
      kind: 'wall',
      entry: 'boat',
      description:
        'A lone rock in the open gulf, with a chimney to swim through and walls of barracuda and trevally around it. Whale sharks are occasional visitors.',
      typicalConditions:
        'A longer boat ride. The rock breaks the surface, so it can be circled at any depth.',
      marineLife: ['whale shark', 'barracuda', 'trevally', 'moray eel'],
      hazards: [
        {
          text: 'The chimney encloses you between 5 and 18 m',
          source:
            'https://viewer.joomag.com/scuba-diver-ocean-planet-issue-06-2016/0841969001473843831/p22',
        },
        {text: 'Water can run hard around the rock', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'OpenStreetMap',
        maxDepth: 'OpenStreetMap',
        marineLife:
          'https://viewer.joomag.com/scuba-diver-ocean-planet-issue-06-2016/0841969001473843831/p22',
      },
    },
    {
      key: 'htms-sattakut',
      name: 'HTMS Sattakut',
      area: 'West coast',
      lat: 10.11,
      lon: 99.81,
      minDepthM: 20,
      maxDepthM: 32,
      difficulty: 'advanced',
      kind: 'wreck',
      entry: 'boat',
      description:
        'A naval landing craft, sunk for divers with her guns in place. Snapper and grouper shelter on board, and Jenkins whiprays lie under the hull.',
      typicalConditions: 'Deep, and often murkier than the reefs nearby.',
      marineLife: ['grouper', 'snapper', 'Jenkins whipray'],
      hazards: [
        {text: 'The water is often cloudy', source: null},
        {text: 'Inside the ship there is no direct way up', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'OpenStreetMap',
        maxDepth: 'OpenStreetMap',
        marineLife: null,
      },
    },
    {
      key: 'white-rock',
      name: 'White Rock',
      area: 'West coast',
      lat: 10.11,
      lon: 99.81,
      minDepthM: 5,
      maxDepthM: 22,
      difficulty: 'moderate',
      kind: 'reef',
      entry: 'boat',
      description:
        'A broad spread of boulders and coral with room for many groups. Expect angelfish, parrotfish and grouper, and barracuda overhead.',
      typicalConditions: 'A short boat ride, with routes at several depths.',
      marineLife: ['grouper', 'angelfish', 'parrotfish', 'barracuda'],
      hazards: [
        {text: 'Titan triggerfish chase divers off their patch', source: null},
        {text: 'Boats pass overhead', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'OpenStreetMap',
        maxDepth: 'OpenStreetMap',
        marineLife:
          'http://www.visit-chiang-mai-online.com/diving-off-koh-tao-island-thailand.html',
      },
    },
    {
      key: 'twins',
      name: 'Twins',
      area: 'Koh Nang Yuan',
      lat: 10.12,
      lon: 99.81,
      minDepthM: 5,
      maxDepthM: 18,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'Neighbouring granite outcrops on sand, much used for training. Look for clownfish, pipefish and grouper, and stingrays under the rocks.',
      typicalConditions:
        'Within Open Water depths throughout, and usually shared with classes.',
      marineLife: ['clownfish', 'grouper', 'stingray', 'pipefish'],
      hazards: [{text: 'Boats pass overhead', source: null}],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'OpenStreetMap',
        maxDepth: 'OpenStreetMap',
        marineLife:
          'https://viewer.joomag.com/scuba-diver-ocean-planet-issue-06-2016/0841969001473843831/p22',
      },
    },
    {
      key: 'japanese-gardens',
      name: 'Japanese Gardens',
      area: 'Koh Nang Yuan',
      lat: 10.12,
      lon: 99.81,
      minDepthM: 1,
      maxDepthM: 14,
      difficulty: 'easy',
      kind: 'reef',
      entry: 'boat',
      description:
        'Hard coral begins just under the surface in a sheltered bay, with butterflyfish and parrotfish all over it. A common choice for a first dive.',
      typicalConditions: 'Shallow, with sand patches for practising skills.',
      marineLife: ['butterflyfish', 'parrotfish', 'hard coral'],
      hazards: [
        {text: 'The surface is busy with swimmers and boats', source: null},
      ],
      sources: {
        position: 'OpenStreetMap',
        minDepth: 'OpenStreetMap',
        maxDepth: 'OpenStreetMap',
        marineLife: null,
      },
    },
  ],
};
