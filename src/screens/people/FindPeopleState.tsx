import {useNavigation} from '@react-navigation/native';
import {EmptyState} from '../../components/EmptyState';

interface FindPeopleStateProps {
  title: string;
  message: string;
}

/** The empty state of a form that needs a friend to choose. */
export function FindPeopleState(props: FindPeopleStateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      icon="group-add"
      action={{
        label: 'Find people',
        icon: 'search',
        onPress: () => navigation.navigate('Friends'),
      }}
    />
  );
}
