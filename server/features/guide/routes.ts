import {idParams, page, pageQuery} from '@dive/domain/models/common';
import {
  destinationPage,
  destinationPart,
  destinationSummary,
} from '@dive/domain/models/destination';
import {
  animalPage,
  animalParams,
  animalSearch,
  destinationSearch,
  guideResults,
  guideSearch,
  siteSearch,
} from '@dive/domain/models/guideSearch';
import {animal, sitePage, siteSummary} from '@dive/domain/models/site';
import type {Context} from '../../context';
import type {Api} from '../../http/api';
import {animalPageFor, suggestAnimals} from './animals';
import {destinationPageFor, downloadPart, sitePageFor} from './reading';
import {listDestinations, listSites, searchGuide} from './search/search';

export function readingRoutes(api: Api, context: Context): void {
  api.get(
    '/guide/search',
    {
      schema: {
        summary: 'Search sites, destinations and animals at once',
        querystring: guideSearch,
        response: {200: guideResults},
      },
    },
    request => searchGuide(context, request.query),
  );

  api.get(
    '/destinations',
    {
      schema: {
        summary: 'List or search destinations',
        querystring: destinationSearch,
        response: {200: page(destinationSummary)},
      },
    },
    ({user, query}) => listDestinations(context, user, query),
  );

  api.get(
    '/destinations/:id',
    {
      schema: {
        summary: 'A destination, with its rules and sites',
        params: idParams,
        response: {200: destinationPage},
      },
    },
    ({user, params}) => destinationPageFor(context, user, params.id),
  );

  api.get(
    '/destinations/:id/download',
    {
      schema: {
        summary: 'A whole destination, to keep on a device',
        params: idParams,
        querystring: pageQuery.pick({cursor: true}),
        response: {200: destinationPart},
      },
    },
    ({user, params, query}) =>
      downloadPart(context, user, params.id, query.cursor),
  );

  api.get(
    '/sites',
    {
      schema: {
        summary: 'List or search dive sites',
        querystring: siteSearch,
        response: {200: page(siteSummary)},
      },
    },
    ({user, query}) => listSites(context, user, query),
  );

  api.get(
    '/sites/:id',
    {
      schema: {
        summary: 'A dive site, with those near it',
        params: idParams,
        response: {200: sitePage},
      },
    },
    ({user, params}) => sitePageFor(context, user, params.id),
  );

  api.get(
    '/animals',
    {
      schema: {
        summary: "Search the guide's animals",
        querystring: animalSearch,
        response: {200: page(animal)},
      },
    },
    ({query}) => suggestAnimals(context, query.q),
  );

  api.get(
    '/animals/:key',
    {
      schema: {
        summary: 'Where an animal is found, and when divers reported it',
        params: animalParams,
        querystring: pageQuery,
        response: {200: animalPage},
      },
    },
    ({params, query}) => animalPageFor(context, params.key, query),
  );
}
