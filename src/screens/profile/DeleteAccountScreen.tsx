import {object, string} from 'yup';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {ListRow} from '../../components/ListRow';
import {PasswordField} from '../../components/PasswordField';
import {QueryContent} from '../../components/QueryContent';
import {ScrollScreen} from '../../components/Screen';
import {DetailHeader} from '../../components/ScreenHeader';
import {useAccount} from '../../hooks/useAccount';
import {
  useAccountStats,
  useDeleteAccount,
} from '../../hooks/useAccountSecurity';
import {useDialogs} from '../../hooks/useDialogs';
import {useForm} from '../../hooks/useForm';
import {useFormatters} from '../../hooks/useFormatters';
import type {Schemas} from '../../types/api';

const passwordSchema = object({
  password: string().required('Enter your password.'),
});

function DeletionForm({stats}: {stats: Schemas['AccountStats']}) {
  const {hasPassword} = useAccount();
  const {confirmAction} = useDialogs();
  const {formatCount} = useFormatters();
  const {mutateAsync: deleteAccount} = useDeleteAccount();
  const points = formatCount(stats.pointCount, 'point');
  const accessLoss =
    stats.sharedWithCount > 0
      ? `${formatCount(stats.sharedWithCount, 'person loses', 'people lose')} access to your points`
      : 'Nobody else has access to your points';
  const form = useForm({
    initialValues: {password: '', keepPosts: true},
    validationSchema: hasPassword ? passwordSchema : undefined,
    async submitValues(values) {
      const isConfirmed = await confirmAction({
        title: 'Delete your account?',
        message: `This deletes your ${points} and all your tracks. ${accessLoss}. This can't be undone.`,
        confirmLabel: 'Delete for good',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount(values);
      }
    },
  });

  return (
    <>
      <RowGroup title="What happens">
        <ListRow
          icon="delete-outline"
          title={`Deletes your ${points}`}
          subtitle="And their posts, and your tracks and drafts."
        />
        <ListRow icon="group-off" title={accessLoss} />
        <ListRow
          icon="history"
          title="Your edits on other maps stay"
          subtitle="They are credited to “Former member”."
        />
      </RowGroup>
      <RowGroup title="Your posts and comments on other people's points">
        <ChoiceRow
          role="radio"
          title="Keep them"
          subtitle="Credited to “Former member”."
          isChecked={form.values.keepPosts}
          onPress={() => form.setFieldValue('keepPosts', true)}
        />
        <ChoiceRow
          role="radio"
          title="Delete them"
          isChecked={!form.values.keepPosts}
          onPress={() => form.setFieldValue('keepPosts', false)}
        />
      </RowGroup>
      {hasPassword ? (
        <PasswordField
          label="Password"
          hint="To confirm that it's you."
          autoComplete="current-password"
          {...form.bindField('password')}
        />
      ) : (
        <AppText color="textSecondary">
          You'll sign in once more to confirm that it's you.
        </AppText>
      )}
      <ErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  return (
    <ScrollScreen header={<DetailHeader title="Delete account" />}>
      <QueryContent query={useAccountStats()}>
        {stats => <DeletionForm stats={stats} />}
      </QueryContent>
    </ScrollScreen>
  );
}
