/** `links.ts` fills in the parameters. */
export const PATHS = {
  planner: '/',
  print: '/print',
  discover: '/discover',
  tours: '/tours',
  tour: '/tours/:tourId',
  printTour: '/tours/:tourId/print',
  places: '/places',
  place: '/places/:placeId',
  myTours: '/my-tours',
  signIn: '/sign-in',
  register: '/register',
  resetPassword: '/reset-password',
  account: '/account',
  deleteAccount: '/account/delete',
  backOffice: '/back-office',
} as const;
