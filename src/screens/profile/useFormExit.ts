import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';

interface FormExitOptions {
  isDirty: boolean;
  isSaved: boolean;
  /** Names what leaving before the save would lose. */
  message: string;
}

/** Closes the form once it is saved, and asks before it is closed with unsaved input. */
export function useFormExit({
  isDirty,
  isSaved,
  message,
}: FormExitOptions): void {
  const navigation = useNavigation();
  useDiscardGuard({isDirty: isDirty && !isSaved, message});
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
}
