import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useFormatters} from '../../hooks/useFormatters';
import {
  useAnswerFriendRequest,
  useCancelFriendRequest,
} from '../../hooks/useFriendships';
import {spacing} from '../../styles/theme';
import type {Friendship} from '../../types/people';

export function IncomingRequestRow({request}: {request: Friendship}) {
  const {formatTimeAgo} = useFormatters();
  const {mutate, isPending, variables} = useAnswerFriendRequest(request.id);
  const {displayName} = request.user;
  return (
    <View>
      <ListRow
        title={displayName}
        subtitle={`Asked to be friends · ${formatTimeAgo(request.createdAt)}`}
        leading={<Avatar user={request.user} />}
      />
      <View style={styles.answers}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${displayName}`}
          variant="outline"
          shape="pill"
          isBusy={isPending && variables === 'declined'}
          isDisabled={isPending}
          onPress={() => mutate('declined')}
          style={styles.answer}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${displayName}`}
          shape="pill"
          isBusy={isPending && variables === 'accepted'}
          isDisabled={isPending}
          onPress={() => mutate('accepted')}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

export function OutgoingRequestRow({request}: {request: Friendship}) {
  const {formatTimeAgo} = useFormatters();
  const {mutate, isPending} = useCancelFriendRequest(request.id);
  return (
    <ListRow
      title={request.user.displayName}
      subtitle={`Request sent · ${formatTimeAgo(request.createdAt)}`}
      leading={<Avatar user={request.user} />}
      trailing={
        <Button
          label="Cancel"
          accessibilityLabel={`Cancel request to ${request.user.displayName}`}
          variant="text"
          shape="pill"
          isBusy={isPending}
          onPress={mutate}
        />
      }
    />
  );
}

export function IncomingRequests({requests}: {requests: Friendship[]}) {
  return requests.length === 0 ? null : (
    <RowGroup title="Requests">
      {requests.map(request => (
        <IncomingRequestRow key={request.id} request={request} />
      ))}
    </RowGroup>
  );
}

export function OutgoingRequests({requests}: {requests: Friendship[]}) {
  return requests.length === 0 ? null : (
    <RowGroup title="Waiting for an answer">
      {requests.map(request => (
        <OutgoingRequestRow key={request.id} request={request} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  answers: {flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md},
  answer: {flex: 1},
});
