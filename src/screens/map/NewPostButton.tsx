import {useNavigation} from '@react-navigation/native';
import {MapToolbarButton} from './MapToolbar';

export function NewPostButton() {
  const navigation = useNavigation();
  return (
    <MapToolbarButton
      label="New post"
      icon="add-a-photo"
      isPrimary
      onPress={() => navigation.navigate('NewPost')}
    />
  );
}
