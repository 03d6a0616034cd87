import { generatedApi } from './generatedApi';

/** A refused change also reloads the seats, since another administrator may have changed them. */
const SEATS_CHANGE = { invalidatesTags: ['Seats'] } as const;

export const {
  useGetSeatsQuery,
  useAddSeatMutation,
  useUpdateSeatMutation,
  useRemoveSeatMutation,
  useAddDomainMutation,
  useRemoveDomainMutation,
} = generatedApi.enhanceEndpoints({
  addTagTypes: ['Seats'],
  endpoints: {
    getSeats: { providesTags: ['Seats'] },
    addSeat: SEATS_CHANGE,
    updateSeat: SEATS_CHANGE,
    removeSeat: SEATS_CHANGE,
    addDomain: SEATS_CHANGE,
    removeDomain: SEATS_CHANGE,
  },
});
