import { roundSharedDistanceM, roundSharedStatistics } from '../../privacy/sharedStatistics.js';
import type { SignPhotoUrl } from '../media/photoUrls.js';
import { toUserSummary } from '../users/userSummary.js';
import { toFigures } from '../walks/mappers.js';
import type { PostRow } from './queries.js';
import type { Post, PostedWalk } from './schemas.js';

function toPostedWalk(walk: NonNullable<PostRow['walk']>): PostedWalk {
  return {
    id: walk.id,
    title: walk.title,
    ...toFigures(roundSharedStatistics(walk)),
    polyline: walk.visiblePolyline,
    segmentStarts: walk.visibleSegmentStarts,
  };
}

export function toPost(row: PostRow, signPhotoUrl: SignPhotoUrl): Post {
  return {
    id: row.id,
    authorId: row.author.id,
    author: toUserSummary(row.author, signPhotoUrl),
    walkId: row.walk?.id ?? null,
    walk: row.walk && toPostedWalk(row.walk),
    route: row.route && { ...row.route, distanceM: roundSharedDistanceM(row.route.distanceM) },
    caption: row.caption,
    photoUrls: row.photoIds.map(signPhotoUrl),
    areaName: row.areaName,
    lat: row.lat,
    lng: row.lng,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    createdAt: row.createdAt.toISOString(),
  };
}
