// Generated from server/src/limits.ts by "npm run generate". Do not edit.

/** Input limits shared by the API and the app's forms. Text lengths count Unicode code points. */
export const limits = {
  email: { maxLength: 254 },
  password: { minLength: 8, maxLength: 128 },
  emailCode: { length: 6, lifetimeMinutes: 10, maxAttempts: 5 },
  displayName: { minLength: 2, maxLength: 30 },
  bio: { maxLength: 160 },

  walkTitle: { minLength: 1, maxLength: 60 },
  walkNote: { maxLength: 1000 },
  walkPhotos: { maxCount: 6 },
  walkDistanceM: { min: 50, max: 200_000 },
  trackPoints: { maxCount: 50_000 },

  routeName: { minLength: 1, maxLength: 60 },
  areaName: { minLength: 1, maxLength: 80 },
  routeDistanceM: { min: 500 },
  analyzedRouteM: { max: 50_000 },
  routeRadiusM: { default: 10_000, expanded: 50_000 },
  searchText: { maxLength: 100 },

  rating: { min: 1, max: 5 },
  reviewText: { maxLength: 1000 },
  reviewPhotos: { maxCount: 4 },

  postCaption: { maxLength: 500 },
  postPhotos: { maxCount: 6 },
  commentText: { minLength: 1, maxLength: 300 },
  reportReason: { minLength: 1, maxLength: 500 },

  eventTitle: { minLength: 1, maxLength: 60 },
  eventDescription: { maxLength: 1000 },
  eventMeetLabel: { minLength: 1, maxLength: 120 },
  eventCapacity: { min: 2, max: 50 },
  eventDurationMin: { min: 15, max: 720 },
  eventAttendeePreview: { maxCount: 6 },
  eventRadiusKm: { default: 25, max: 100 },
  reminderLeadMin: { default: 60, min: 5, max: 1440 },

  photo: { maxSidePx: 1600, maxBytes: 15_000_000, maxPixels: 50_000_000 },
  requestBody: { maxBytes: 1_000_000 },
  pageSize: { default: 20, max: 50 },
} as const;
