import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {DraftsScreen} from '../screens/drafts/DraftsScreen';
import {NewPostScreen} from '../screens/feed/NewPostScreen';
import {PostDetailScreen} from '../screens/feed/PostDetailScreen';
import {GalleryScreen} from '../screens/media/GalleryScreen';
import {FriendScreen} from '../screens/people/FriendScreen';
import {FriendsScreen} from '../screens/people/FriendsScreen';
import {GroupScreen} from '../screens/people/GroupScreen';
import {GroupsScreen} from '../screens/people/GroupsScreen';
import {NewMembersScreen} from '../screens/people/NewMembersScreen';
import {NewShareScreen} from '../screens/people/NewShareScreen';
import {ShareSettingsScreen} from '../screens/people/ShareSettingsScreen';
import {LayerEditorScreen} from '../screens/map/layers/LayerEditorScreen';
import {PointEditorScreen} from '../screens/point/PointEditorScreen';
import {AboutScreen} from '../screens/profile/AboutScreen';
import {ChangePasswordScreen} from '../screens/profile/ChangePasswordScreen';
import {DeleteAccountScreen} from '../screens/profile/DeleteAccountScreen';
import {ProfileEditorScreen} from '../screens/profile/ProfileEditorScreen';
import {SettingsScreen} from '../screens/profile/SettingsScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {TrackDetailScreen} from '../screens/tracks/TrackDetailScreen';
import {ImportExportScreen} from '../screens/transfer/ImportExportScreen';
import {ImportScreen} from '../screens/transfer/ImportScreen';
import type {AppRoutes} from '../types/navigation';
import {FORM_OPTIONS, STACK_OPTIONS} from './screenOptions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Search"
        component={SearchScreen}
        options={{animation: 'fade'}}
      />
      <Stack.Screen
        name="PointEditor"
        component={PointEditorScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
      <Stack.Screen
        name="ProfileEditor"
        component={ProfileEditorScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="Friend" component={FriendScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen
        name="NewMembers"
        component={NewMembersScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen name="ShareSettings" component={ShareSettingsScreen} />
      <Stack.Screen
        name="NewShare"
        component={NewShareScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen
        name="NewPost"
        component={NewPostScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen name="PostDetail" component={PostDetailScreen} />
      <Stack.Screen name="Drafts" component={DraftsScreen} />
      <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
      <Stack.Screen
        name="LayerEditor"
        component={LayerEditorScreen}
        options={FORM_OPTIONS}
      />
    </Stack.Navigator>
  );
}
