import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FollowRelation } from '../api/people';
import type { ReportTarget } from '../hooks/useSafety';

type SignedOutParameters = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  RequestCode: { email?: string; isPasswordForgotten?: boolean };
  EnterCode: { email: string; isPasswordForgotten: boolean };
};

export type TabParameters = {
  Discover: undefined;
  Record: { routeId?: string } | undefined;
  Feed: undefined;
  Events: undefined;
  Profile: undefined;
};

type SignedInParameters = {
  NewPassword: undefined;
  LocationPermission: undefined;
  Tabs: NavigatorScreenParams<TabParameters> | undefined;
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
  ChooseOrigin: undefined;

  // Routes
  Route: { routeId: string };
  RouteMap: { routeId: string };
  RouteReviews: { routeId: string };
  WriteReview: { routeId: string };
  EditRoute: { routeId: string };
  Favourites: undefined;

  // Walks
  SaveWalk: undefined;
  Walk: { walkId: string };
  WalkMap: { walkId: string };
  EditWalk: { walkId: string };
  PublishRoute: { walkId: string };
  MyWalks: undefined;

  // Community
  /** `draftId` edits a post that the server refused. */
  NewPost: { walkId?: string; routeId?: string; draftId?: string } | undefined;
  ChooseWalk: undefined;
  Post: { postId: string; showsComments?: boolean };
  User: { userId: string };
  FollowList: { userId: string; relation: FollowRelation };
  FindParents: undefined;
  BlockedUsers: undefined;
  Report: ReportTarget;

  // Events
  Event: { eventId: string };
  EventEditor: { eventId: string } | undefined;
  Attendees: { eventId: string };
  Notifications: undefined;

  // Profile
  EditProfile: undefined;
  HomeLocation: undefined;
  ChangePassword: undefined;
  VerifyEmail: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

/** Screens that exist whether or not the user is signed in. */
type SharedParameters = {
  Guidelines: undefined;
  Privacy: undefined;
};

export type RootParameters = SignedOutParameters & SignedInParameters & SharedParameters;

export type ScreenProps<Name extends keyof RootParameters> = NativeStackScreenProps<
  RootParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParameters {}
  }
}
