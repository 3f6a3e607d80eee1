import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ImportFile} from './import';
import type {GalleryParameters} from './media';

export type AuthRoutes = {
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export type MapRoutes = {
  Map: undefined;
};

export type FeedRoutes = {
  Feed: undefined;
};

export type TracksRoutes = {
  Tracks: undefined;
};

export type ProfileRoutes = {
  Profile: undefined;
};

export type TabRoutes = {
  MapTab: NavigatorScreenParams<MapRoutes> | undefined;
  FeedTab: NavigatorScreenParams<FeedRoutes> | undefined;
  TracksTab: NavigatorScreenParams<TracksRoutes> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileRoutes> | undefined;
};

/** Continues a draft, or starts a post on a point. */
export type NewPostParams = {draftId?: string; pointId?: string};

/** The tabs, and the screens that cover them. */
export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Gallery: GalleryParameters;
  ProfileEditor: undefined;
  ImportExport: undefined;
  /** `file` is present until it is uploaded. */
  Import: {importId: string; file?: ImportFile};
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Friends: undefined;
  Friend: {userId: string};
  Groups: undefined;
  Group: {groupId: string};
  NewMembers: {groupId: string};
  ShareSettings: {pointId?: string} | undefined;
  NewShare: {pointId?: string};
  Search: undefined;
  Drafts: undefined;
  NewPost: NewPostParams | undefined;
  PostDetail: {postId: string};
  LayerEditor: {layerId?: string};
  PointEditor: {pointId: string};
  TrackDetail: {trackId: string};
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;

export type AppScreenProps<Name extends keyof AppRoutes> =
  NativeStackScreenProps<AppRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Types the result of useNavigation().
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}
