import type {
  CompanionRequest,
  OwnDetailsRequest,
  Party,
} from '@dive/domain/models/party';
import {api} from './api';

export const {
  usePartyQuery,
  useSaveOwnDetailsMutation,
  useSaveCompanionMutation,
  useRemoveCompanionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    party: build.query<Party, void>({
      query: () => '/party',
      providesTags: ['Party', 'Certification'],
      extraOptions: {offline: true},
    }),
    saveOwnDetails: build.mutation<unknown, OwnDetailsRequest>({
      query: body => ({url: '/party/self', method: 'PUT', body}),
      invalidatesTags: ['Party', 'Booking'],
    }),
    saveCompanion: build.mutation<unknown, CompanionRequest & {id?: string}>({
      query: ({id, ...body}) =>
        id
          ? {url: `/companions/${id}`, method: 'PUT', body}
          : {url: '/companions', method: 'POST', body},
      invalidatesTags: ['Party', 'Booking'],
    }),
    removeCompanion: build.mutation<unknown, string>({
      query: id => ({url: `/companions/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Party', 'Booking'],
    }),
  }),
});
