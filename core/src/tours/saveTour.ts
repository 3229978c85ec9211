import { nanoid } from '@reduxjs/toolkit';

import { selectUser } from '../account/accountSlice';
import { getErrorCode } from '../api/apiError';
import { api, type Route, type RouteRequest, type Tour } from '../api/generated';
import type { AppThunk } from '../store/createStore';
import { setPendingSave } from './savedToursSlice';

export interface TourTexts {
  title: string;
  description: string;
}

export interface TourDraft {
  request: RouteRequest;
  /** The route of `request`, as the user sees it. */
  route: Route;
  /** The tour that the draft started from, in the version that the user opened. */
  source: Tour | null;
}

export type SaveResult =
  | { status: 'saved'; tour: Tour }
  /** `tour` is the server's newer version, which stays unchanged. */
  | { status: 'conflict'; tour: Tour };

/** A draft that keeps the tour's line, for a change of its texts. */
export function createUnchangedDraft(tour: Tour): TourDraft {
  const { planMode, routingMode, isRoundTrip: roundTrip } = tour;
  const waypoints = tour.waypoints.map(({ lat, lon, nodeId, placeId }) => ({
    lat,
    lon,
    nodeId,
    placeId,
  }));
  return { request: { waypoints, planMode, routingMode, roundTrip }, route: tour, source: tour };
}

function hasTexts(tour: Tour, { title, description }: TourTexts): boolean {
  return tour.title === title && tour.description === description;
}

/** Creates a private tour. Repeating the call after a failure never creates a second one. */
export function saveNewTour(draft: TourDraft, texts: TourTexts): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState) => {
    const body = { ...draft.request, sourceTourId: draft.source?.id };
    const requestKey = JSON.stringify(body);
    const { pendingSave } = getState().savedTours;
    const idempotencyKey =
      pendingSave?.requestKey === requestKey ? pendingSave.idempotencyKey : nanoid();
    dispatch(setPendingSave({ requestKey, idempotencyKey }));

    const { createTour, updateTour } = api.endpoints;
    let tour = await dispatch(createTour.initiate({ ...body, ...texts, idempotencyKey })).unwrap();
    // An earlier attempt, whose reply was lost, stored the texts of that time.
    if (!hasTexts(tour, texts)) {
      const tourEdit = { ...texts, version: tour.version };
      tour = await dispatch(updateTour.initiate({ tourId: tour.id, tourEdit })).unwrap();
    }
    dispatch(setPendingSave(null));
    return { status: 'saved', tour };
  };
}

/**
 * Updates the draft's source if it is the user's own, and otherwise creates a private tour.
 * `version` names the version to replace, once the user has seen a conflict.
 */
export function saveTour(
  draft: TourDraft,
  texts: TourTexts,
  version?: number,
): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState) => {
    const { source, request } = draft;
    // A source that was opened signed out is trimmed, and must not replace the owner's tour.
    if (!source?.isOwn || source.ownerId !== selectUser(getState())?.id) {
      return dispatch(saveNewTour(draft, texts));
    }
    try {
      const tourEdit = { ...request, ...texts, version: version ?? source.version };
      const update = api.endpoints.updateTour.initiate({ tourId: source.id, tourEdit });
      return { status: 'saved', tour: await dispatch(update).unwrap() };
    } catch (error) {
      switch (getErrorCode(error)) {
        case 'tour_not_found':
          return dispatch(saveNewTour(draft, texts));
        case 'version_conflict':
          return dispatch(inspectConflict(source.id, draft.route, texts));
        default:
          throw error;
      }
    }
  };
}

/** The newer version can be this very edit, from an attempt whose reply was lost. */
function inspectConflict(
  tourId: string,
  route: Route,
  texts: TourTexts,
): AppThunk<Promise<SaveResult>> {
  return async dispatch => {
    const options = { subscribe: false, forceRefetch: true };
    const tour = await dispatch(api.endpoints.getTour.initiate(tourId, options)).unwrap();
    const hasLine = String(tour.geometry.coordinates) === String(route.geometry.coordinates);
    return { status: hasLine && hasTexts(tour, texts) ? 'saved' : 'conflict', tour };
  };
}
