import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {Avatar} from '../../components/Avatar';
import {TextField} from '../../components/TextField';
import {useAccount, useUpdateAccount} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {bioSchema, displayNameSchema} from '../../utils/validation';

const validationSchema = object({
  displayName: displayNameSchema,
  bio: bioSchema,
});

export function useProfileForm(onSaved?: () => void) {
  const {displayName, bio} = useAccount();
  const {mutateAsync: updateAccount} = useUpdateAccount();
  return useForm({
    initialValues: {displayName: displayName ?? '', bio},
    validationSchema,
    async submitValues(values) {
      await updateAccount(values);
      onSaved?.();
    },
  });
}

export function ProfileFields({
  form,
}: {
  form: ReturnType<typeof useProfileForm>;
}) {
  const account = useAccount();
  return (
    <>
      <View style={styles.avatar}>
        <Avatar
          user={{...account, displayName: form.values.displayName}}
          size={88}
        />
      </View>
      <TextField
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        {...form.bindField('displayName')}
      />
      <TextField
        label="Bio"
        hint="Optional. Your farm, your role or where you work."
        multiline
        style={styles.bio}
        {...form.bindField('bio')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center'},
  bio: {minHeight: 96},
});
