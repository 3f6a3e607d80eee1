import {useState} from 'react';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField(props: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          accessibilityLabel={
            isRevealed ? 'Hide characters' : 'Show characters'
          }
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
