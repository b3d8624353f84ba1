import type {Page} from '@dive/domain/models/common';
import type {DestinationSummary} from '@dive/domain/models/destination';
import type {SiteSummary} from '@dive/domain/models/site';
import {api} from './api';

/** The first matches of a search, for a picker. */
export const {useSiteMatchesQuery, useDestinationMatchesQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      siteMatches: build.query<Page<SiteSummary>, string>({
        query: q => ({url: '/sites', params: {q: q || undefined}}),
        providesTags: ['Site'],
      }),
      destinationMatches: build.query<Page<DestinationSummary>, string>({
        query: q => ({url: '/destinations', params: {q: q || undefined}}),
        providesTags: ['Destination'],
      }),
    }),
  });
