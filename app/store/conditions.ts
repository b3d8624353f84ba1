import type {Done, Page} from '@dive/domain/models/common';
import type {
  ConditionsPost,
  InDestination,
  NewStation,
  ReportingDesk,
  SiteConditions,
  Station,
  StationWithKey,
} from '@dive/domain/models/conditions';
import {api} from './api';

const SITES_KEPT_OFFLINE = 60;

const conditionsApi = api.injectEndpoints({
  endpoints: build => ({
    siteConditions: build.query<SiteConditions, string>({
      query: siteId => `/sites/${siteId}/conditions`,
      providesTags: ['Conditions'],
      extraOptions: {offline: SITES_KEPT_OFFLINE},
    }),
    reportingDesk: build.query<ReportingDesk, InDestination>({
      query: params => ({url: '/conditions', params}),
      providesTags: ['Conditions'],
    }),
    postConditions: build.mutation<Done, ConditionsPost>({
      query: body => ({url: '/conditions', method: 'POST', body}),
      invalidatesTags: result => (result ? ['Conditions'] : []),
    }),
    withdrawConditions: build.mutation<Done, string>({
      query: id => ({url: `/conditions/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Conditions'],
    }),
    stations: build.query<Page<Station>, InDestination>({
      query: params => ({url: '/stations', params}),
      providesTags: ['Station'],
    }),
    addStation: build.mutation<StationWithKey, NewStation>({
      query: body => ({url: '/stations', method: 'POST', body}),
      invalidatesTags: ['Station'],
    }),
    revokeStation: build.mutation<Done, string>({
      query: id => ({url: `/stations/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Station', 'Conditions'],
    }),
  }),
});

export const {
  useSiteConditionsQuery,
  useReportingDeskQuery,
  usePostConditionsMutation,
  useWithdrawConditionsMutation,
  useStationsQuery,
  useAddStationMutation,
  useRevokeStationMutation,
} = conditionsApi;
